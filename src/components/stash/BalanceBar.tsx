import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { YarnBalance } from '@/domain/stash/balance';

interface BalanceBarProps {
  balance: YarnBalance;
}

export function BalanceBar({ balance: { remainingGrams, totalGrams } }: BalanceBarProps): ReactNode {
  const remainingPercent = remainingGrams > 0 ? (100 * remainingGrams) / totalGrams : 0;

  return (
    <View
      className={clsx(
        'h-1.5 overflow-hidden rounded-pill',
        remainingGrams < 0 ? 'bg-danger-tint' : 'bg-tint',
      )}
    >
      <View className="h-full rounded-pill bg-progress" style={{ width: `${remainingPercent}%` }} />
    </View>
  );
}
