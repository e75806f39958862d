import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
}

export function IconBadge({ icon }: IconBadgeProps): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-pill bg-tint">
      <Icon icon={icon} />
    </View>
  );
}
