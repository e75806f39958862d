import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/controls/Chip';
import { Sheet } from '@/components/common/overlays/Sheet';
import { useOverlay } from '@/components/common/overlays/useOverlay';

import { BannerRow } from './BannerRow';
import type { Banner } from './useCounterBanners';

interface BannerStackProps {
  banners: Banner[];
  capacity: number;
}

/** Positioned absolutely, so that a banner moves nothing. Banners beyond `capacity` are listed in a sheet. */
export function BannerStack({ banners, capacity }: BannerStackProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  const hiddenCount = banners.length - capacity;

  function openBannerSheet(): void {
    openOverlay((closeOverlay) => (
      <Sheet title={t('counter.reminders.due')} onClose={closeOverlay}>
        {banners.map((banner, bannerIndex) => (
          <BannerRow key={bannerIndex} banner={banner} />
        ))}
      </Sheet>
    ));
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 bottom-1 flex-row items-end justify-center gap-1.5"
    >
      <View pointerEvents="none" className="shrink gap-1">
        {banners.slice(0, capacity).map((banner, bannerIndex) => (
          <BannerRow key={bannerIndex} banner={banner} maxLineCount={hiddenCount < 0 ? 2 : 1} />
        ))}
      </View>
      {hiddenCount > 0 && (
        <View className="-mb-1">
          <Chip
            label={`+${hiddenCount}`}
            accessibilityLabel={t('counter.reminders.showMore', { hiddenCount })}
            onPress={openBannerSheet}
          />
        </View>
      )}
    </View>
  );
}
