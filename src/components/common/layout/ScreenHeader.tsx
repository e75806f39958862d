import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';

export const HEADER_HEIGHT = 56;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  exitKind?: 'back' | 'close';
  /** IconButtons, whose own padding aligns them with the screen margin. */
  iconActions?: ReactNode;
  /** A Button or TextButton. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exitKind = 'back',
  iconActions,
  action,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-1 px-1" style={{ minHeight: HEADER_HEIGHT }}>
      <IconButton
        icon={exitKind === 'back' ? ChevronLeft : X}
        label={t(`common.${exitKind}`)}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {title !== undefined && (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {iconActions}
      {action && <View className="pl-2 pr-3">{action}</View>}
    </View>
  );
}
