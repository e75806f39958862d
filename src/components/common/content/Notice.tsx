import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

const VARIANTS = {
  info: { backgroundClass: 'bg-tint', tone: 'foreground', icon: Info },
  success: { backgroundClass: 'bg-tint', tone: 'primary', icon: CircleCheck },
  warning: { backgroundClass: 'bg-warning-tint', tone: 'warning', icon: TriangleAlert },
  danger: { backgroundClass: 'bg-danger-tint', tone: 'danger', icon: CircleAlert },
} as const;

interface NoticeProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  action?: ReactNode;
}

export function Notice({ message, variant = 'info', action }: NoticeProps): ReactNode {
  const { backgroundClass, tone, icon } = VARIANTS[variant];

  return (
    <View
      aria-live="polite"
      className={clsx('flex-row items-center gap-2.5 rounded-field px-3.5', backgroundClass)}
    >
      <Icon icon={icon} tone={tone} size={20} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <AppText variant="note" tone={tone} className="grow basis-[68%] py-3">
          {message}
        </AppText>
        {action}
      </View>
    </View>
  );
}
