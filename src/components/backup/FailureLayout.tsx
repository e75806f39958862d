import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { YarnBall } from '@/components/common/artwork/YarnBall';
import { EmptyState } from '@/components/common/content/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/layout/Screen';

interface FailureLayoutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The actions. */
  children: ReactNode;
}

/** The layout of a screen that is shown instead of the navigator. */
export function FailureLayout({ icon, title, message, children }: FailureLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const artwork = (
    <>
      <YarnBall size="82%" />
      <View className="absolute right-[16%] top-[16%] rounded-pill border-2 border-background bg-warning-tint p-2">
        <Icon icon={icon} tone="warning" />
      </View>
    </>
  );

  return (
    <Screen>
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        <EmptyState title={title} message={message} artwork={artwork}>
          {children}
        </EmptyState>
      </View>
    </Screen>
  );
}
