import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from './TextButton';

interface AddButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function AddButton({ accessibilityLabel, onPress }: AddButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextButton
      icon={Plus}
      label={t('common.add')}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );
}
