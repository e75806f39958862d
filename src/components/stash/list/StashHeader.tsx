import type { LucideIcon } from 'lucide-react-native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownNarrowWide from 'lucide-react-native/icons/arrow-down-narrow-wide';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowDownZA from 'lucide-react-native/icons/arrow-down-z-a';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/controls/IconButton';
import { TabHeader } from '@/components/common/layout/TabHeader';
import { useMenu } from '@/components/common/overlays/useMenu';
import { STASH_ORDERS, type StashOrder } from '@/domain/schemas/settings';
import { type StashEntry, sumStock } from '@/domain/stash/stashList';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';

const ORDER_ICONS: Record<StashOrder, LucideIcon> = {
  newest: CalendarArrowDown,
  oldest: CalendarArrowUp,
  nameAscending: ArrowDownAZ,
  nameDescending: ArrowDownZA,
  mostGrams: ArrowDownWideNarrow,
  fewestGrams: ArrowDownNarrowWide,
};

interface StashHeaderProps {
  /** The visible entries, which the totals describe. */
  entries: StashEntry[];
  totalCount: number;
  order: StashOrder;
  onOrderChange: (order: StashOrder) => void;
}

export function StashHeader({ entries, totalCount, order, onOrderChange }: StashHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatGrams, formatLength } = useLocale();
  const openMenu = useMenu();
  const { grams, lengthM } = sumStock(entries);
  const counts = {
    count: totalCount,
    total: formatNumber(totalCount),
    matches: formatNumber(entries.length),
  };

  function openSortMenu(): void {
    openMenu(
      t('stash.sort.title'),
      STASH_ORDERS.map((option) => ({
        label: t(`stash.sort.${option}`),
        icon: ORDER_ICONS[option],
        isSelected: option === order,
        onPress: () => onOrderChange(option),
      })),
    );
  }

  return (
    <TabHeader
      title={t('common.tabs.stash')}
      subtitle={joinDetails(
        t(entries.length === totalCount ? 'stash.yarnCount' : 'stash.matchCount', counts),
        entries.length > 0 &&
          t('stash.stockTotals', { grams: formatGrams(grams), length: formatLength(lengthM) }),
      )}
      action={
        <IconButton
          icon={ArrowDownUp}
          label={t('stash.sort.title')}
          variant="outline"
          onPress={openSortMenu}
        />
      }
    />
  );
}
