import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';

import { Icon } from '../Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-pill border border-border bg-surface pl-3.5 pr-1">
      <Icon icon={Search} tone="muted" size={20} />
      <TextInput
        aria-label={t('common.search')}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        selectionColor={colors.progress}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        className="min-h-11 min-w-0 flex-1 p-0 font-body text-[16px] text-foreground"
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
