import { clsx } from 'clsx';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';

import type { Banner } from './useCounterBanners';

const BANNER_STYLES = {
  target: { backgroundClass: 'bg-primary', tone: 'on-primary', icon: Flag },
  reminder: { backgroundClass: 'bg-warning-tint', tone: 'warning', icon: Bell },
} as const;

interface BannerRowProps {
  banner: Banner;
  maxLineCount?: number;
}

export function BannerRow({ banner, maxLineCount }: BannerRowProps): ReactNode {
  const { backgroundClass, tone, icon } = BANNER_STYLES[banner.kind];

  return (
    <View
      accessible
      className={clsx('min-h-9 flex-row items-center gap-2 rounded-field px-3.5 py-2', backgroundClass)}
    >
      <Icon icon={icon} tone={tone} size={18} />
      <AppText variant="label" tone={tone} numberOfLines={maxLineCount} className="shrink">
        {banner.message}
      </AppText>
      {banner.detail !== null && (
        <AppText variant="note" tone={tone} className="shrink-0">
          {banner.detail}
        </AppText>
      )}
    </View>
  );
}
