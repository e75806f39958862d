import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { useContentPadding } from './Screen';
import { HEADER_HEIGHT } from './ScreenHeader';
import { StatusBarScrim } from './StatusBarScrim';
import { IconButton } from '../controls/IconButton';

const CONTENT_OVERLAP = 24;
const MAX_DISPLAY_TITLE_LENGTH = 40;

interface HeaderAction {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

interface CoverScreenProps {
  title: string;
  subtitle: string;
  cover: ReactNode;
  /** The visible height of the cover below the status bar. */
  coverHeight: number;
  actions: HeaderAction[];
  children: ReactNode;
}

/** A detail screen whose header floats over a cover, and becomes solid when the cover scrolls out of view. */
export function CoverScreen({
  title,
  subtitle,
  cover,
  coverHeight,
  actions,
  children,
}: CoverScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const buttonVariant = isCollapsed ? 'plain' : 'outline';

  return (
    <View className="flex-1 bg-background">
      <View
        pointerEvents={isCollapsed ? 'auto' : 'box-none'}
        className={clsx('absolute inset-x-0 top-0 z-10', isCollapsed ? 'bg-background' : 'bg-background/0')}
        style={{ paddingTop: insets.top }}
      >
        <View
          pointerEvents="box-none"
          className={clsx('flex-row items-center', isCollapsed ? 'gap-1 px-1' : 'gap-2 px-4')}
          style={{ minHeight: HEADER_HEIGHT }}
        >
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            variant={buttonVariant}
            onPress={navigation.goBack}
          />
          <View pointerEvents="none" className="flex-1">
            {isCollapsed && (
              <AppText variant="heading" numberOfLines={1}>
                {title}
              </AppText>
            )}
          </View>
          {actions.map((action) => (
            <IconButton key={action.label} variant={buttonVariant} {...action} />
          ))}
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > coverHeight - HEADER_HEIGHT)}
      >
        <View style={{ height: insets.top + coverHeight + CONTENT_OVERLAP }}>
          {cover}
          <StatusBarScrim />
        </View>
        <View
          className="gap-3 rounded-t-dialog bg-background pt-5"
          style={{ ...contentPadding, marginTop: -CONTENT_OVERLAP }}
        >
          <View className="gap-0.5">
            <AppText role="heading" variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}>
              {title}
            </AppText>
            {subtitle !== '' && (
              <AppText variant="caption" tone="muted">
                {subtitle}
              </AppText>
            )}
          </View>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
