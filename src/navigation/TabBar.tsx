import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/controls/Touchable';
import { Icon } from '@/components/common/Icon';
import { RunningTimerBar } from '@/components/time/RunningTimerBar';

const TABS = [
  { routeName: 'Stash', icon: Volleyball, labelKey: 'common.tabs.stash' },
  { routeName: 'Projects', icon: Shirt, labelKey: 'common.tabs.projects' },
  { routeName: 'Tools', icon: Ruler, labelKey: 'common.tabs.tools' },
  { routeName: 'Settings', icon: Settings, labelKey: 'common.tabs.settings' },
] as const;

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <RunningTimerBar />
      <View
        role="tablist"
        className="flex-row border-t border-border bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ routeName, icon, labelKey }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const tone = isSelected ? 'foreground' : 'muted';
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="flex-1 items-center gap-0.5 pb-1 pt-1.5"
            >
              <View
                className={clsx(
                  'h-[30px] w-14 items-center justify-center rounded-pill',
                  isSelected ? 'bg-tint-strong' : 'bg-surface',
                )}
              >
                <Icon icon={icon} tone={tone} />
              </View>
              <AppText variant="tab" tone={tone} numberOfLines={1}>
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
