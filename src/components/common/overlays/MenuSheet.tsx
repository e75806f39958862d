import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Set on every item of a single-choice menu. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  function handleItemPress(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map((item, itemIndex) => (
          <Touchable
            key={itemIndex}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={item.isSelected}
            onPress={() => handleItemPress(item)}
            className={clsx(
              'min-h-[52px] flex-row items-center gap-3.5 rounded-field px-3 py-2',
              item.isSelected ? 'bg-tint' : 'bg-surface',
            )}
          >
            <Icon icon={item.icon} tone={item.isDestructive ? 'danger' : 'muted'} />
            <AppText
              variant={item.isSelected ? 'strong' : 'body'}
              tone={item.isDestructive ? 'danger' : 'foreground'}
              className="flex-1"
            >
              {item.label}
            </AppText>
            {item.isSelected && <Icon icon={Check} tone="primary" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
