import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type TextTone } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';

const ROW_CLASS = 'min-h-12 flex-row items-center gap-3 px-3.5 py-3';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleTone?: TextTone;
  value?: string;
  valueCaption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleTone = 'muted',
  value,
  valueCaption,
  leading,
  trailing,
  hasChevron = false,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText variant={subtitle ? 'strong' : 'body'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone={subtitleTone}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value !== undefined && (
        <View className="max-w-[50%] items-end gap-0.5">
          <AppText variant="strong" className="text-right">
            {value}
          </AppText>
          {valueCaption !== undefined && (
            <AppText variant="caption" tone="muted">
              {valueCaption}
            </AppText>
          )}
        </View>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" size={20} />}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASS}>
      {content}
    </Touchable>
  );
}
