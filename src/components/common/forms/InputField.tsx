import { clsx } from 'clsx';
import { type ReactNode, type Ref, use, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTheme } from '@/providers/ThemeProvider';

import { AppText } from '../AppText';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { FieldScrollingContext } from './FormScrollView';

/** 85% opacity is the lowest at which the muted color keeps a contrast of 4.5. */
const PLACEHOLDER_ALPHA_HEX = 'D9';

const INPUT_KINDS = {
  text: {},
  code: { autoCapitalize: 'characters', autoCorrect: false },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  multiline: {
    multiline: true,
    textAlignVertical: 'top',
    enterKeyHint: 'enter',
    submitBehavior: 'newline',
    onSubmitEditing: undefined,
  },
} as const satisfies Record<string, TextInputProps>;

export interface InputFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  kind?: keyof typeof INPUT_KINDS;
  /** Uses `label` only for screen readers. */
  isLabelHidden?: boolean;
  placeholder?: string;
  errorMessage?: string;
  hint?: string;
  /** A currency symbol or a control, before the text. */
  prefix?: ReactNode;
  /** A unit or a control, after the text. */
  suffix?: ReactNode;
  /** Makes the return key Done instead of Next. */
  isLast?: boolean;
  autoFocus?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
  ref?: Ref<{ focus: () => void }>;
}

function renderAffix(affix: ReactNode, paddingClass: string): ReactNode {
  if (typeof affix !== 'string') return affix;
  return (
    <AppText tone="muted" numberOfLines={1} className={clsx('max-w-[60%]', paddingClass)}>
      {affix}
    </AppText>
  );
}

export function InputField({
  label,
  value,
  onChangeText,
  kind = 'text',
  isLabelHidden = false,
  placeholder,
  errorMessage,
  hint,
  prefix,
  suffix,
  isLast = false,
  autoFocus = false,
  onFocus,
  onBlur,
  ref,
}: InputFieldProps): ReactNode {
  const { colors } = useTheme();
  const fieldScrolling = use(FieldScrollingContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      fieldScrolling?.scrollToField(frameRef.current);
    },
  }));

  function handleFocus(): void {
    setIsFocused(true);
    fieldScrolling?.setFocusedField(frameRef.current);
    onFocus?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={isLabelHidden ? undefined : label}
      errorMessage={errorMessage}
      hint={hint}
    >
      <FieldBox isInvalid={errorMessage !== undefined} isFocused={isFocused}>
        {renderAffix(prefix, 'pl-3.5')}
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          placeholder={placeholder}
          placeholderTextColor={colors.muted + PLACEHOLDER_ALPHA_HEX}
          selectionColor={colors.progress}
          autoFocus={autoFocus}
          enterKeyHint={isLast ? 'done' : 'next'}
          submitBehavior="submit"
          onChangeText={onChangeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          onSubmitEditing={() => (isLast ? Keyboard.dismiss() : KeyboardController.setFocusTo('next'))}
          className={clsx(
            'min-w-0 flex-1 py-3 font-body text-[16px] text-foreground',
            prefix ? 'pl-1.5' : 'pl-3.5',
            suffix ? 'pr-1.5' : 'pr-3.5',
            kind === 'multiline' ? 'min-h-28' : 'min-h-12',
          )}
          {...INPUT_KINDS[kind]}
        />
        {renderAffix(suffix, 'pr-3.5')}
      </FieldBox>
    </FieldFrame>
  );
}
