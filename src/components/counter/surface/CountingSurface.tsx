import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TimerPill } from '@/components/time/TimerPill';
import type { Counter } from '@/domain/schemas/counter';
import { useCounting } from '@/hooks/useCounting';

import { BannerStack } from './BannerStack';
import { CounterButtons } from './CounterButtons';
import { CountReadout } from './CountReadout';
import { NextRowCaption } from './NextRowCaption';
import { SecondCounterPanel } from './SecondCounterPanel';
import { TapZone } from './TapZone';
import { useCounterBanners } from './useCounterBanners';
import { useSurfaceLayout } from './useSurfaceLayout';
import { RecentChangesPanel } from '../history/RecentChangesPanel';

interface CountingSurfaceProps {
  counter: Counter;
  onEdit: () => void;
}

/** The two tap zones fill the surface. Everything above them lets touches through, except buttons and panels. */
export function CountingSurface({ counter, onEdit }: CountingSurfaceProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const countStep = useCounting(counter.id);
  const banners = useCounterBanners(counter);
  const layout = useSurfaceLayout(banners.length);

  return (
    <View className="flex-1">
      <View className="absolute inset-0 flex-row">
        <TapZone direction="decrement" step={counter.step} onCount={countStep} onLongPress={onEdit} />
        <TapZone direction="increment" step={counter.step} onCount={countStep} onLongPress={onEdit} />
      </View>
      <View
        pointerEvents="box-none"
        className="items-center gap-3 pt-3"
        style={{ height: layout.upperHeight }}
      >
        {layout.hasTimer && (
          <TimerPill projectId={counter.projectId} variant="secondary" startLabel={t('time.startTimer')} />
        )}
        {layout.hasHistoryPanel && <RecentChangesPanel counter={counter} />}
        <BannerStack banners={banners} capacity={layout.bannerCapacity} />
      </View>
      <CountReadout value={counter.value} step={counter.step} height={layout.numberHeight} />
      <View
        pointerEvents="box-none"
        className="flex-1 justify-between pb-2"
        style={{ marginBottom: insets.bottom }}
      >
        <NextRowCaption counter={counter} isCompact={!layout.isSpacious} />
        <CounterButtons
          counter={counter}
          hasUndo={layout.needsUndoButton}
          isCompact={!layout.isSpacious}
          onEdit={onEdit}
        />
        {layout.hasSecondCounter && (
          <SecondCounterPanel projectId={counter.projectId} mainCounterId={counter.id} />
        )}
      </View>
    </View>
  );
}
