import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/controls/IconButton';

interface RemoveYarnButtonProps {
  name: string;
  onPress: () => void;
}

export function RemoveYarnButton({ name, onPress }: RemoveYarnButtonProps): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={X} label={t('tools.yarn.remove', { name })} onPress={onPress} />;
}
