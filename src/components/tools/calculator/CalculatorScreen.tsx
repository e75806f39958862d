import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FormScrollView } from '@/components/common/forms/FormScrollView';
import { Screen, useContentPadding } from '@/components/common/layout/Screen';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import type { NumberFieldState } from '@/hooks/tools/useNumberField';

import { type CalculatorName, CALCULATORS } from '../toolCatalog';
import { Footnote } from './Footnote';
import { formatInputPrompt } from './formatInputPrompt';
import { InputPromptCard } from './InputPromptCard';
import { KeyboardResultBar } from './KeyboardResultBar';

/** Leaves room for a field's message between the caret and KeyboardResultBar. */
const FIELD_MESSAGE_CLEARANCE = 56;

export interface CalculatorOutput {
  /** Shown below the fields. */
  content: ReactNode;
  /** The short form of `content`, shown above the keyboard with `detail` under it. */
  summary: string;
  detail?: string;
  footnote?: string;
}

interface CalculatorScreenProps {
  name: CalculatorName;
  /** A prompt names those that are blank or invalid. */
  requiredFields: NumberFieldState[];
  output: CalculatorOutput | null;
  footer?: ReactNode;
  /** The fields. */
  children: ReactNode;
}

export function CalculatorScreen({
  name,
  requiredFields,
  output,
  footer,
  children,
}: CalculatorScreenProps): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [barHeight, setBarHeight] = useState(0);
  const prompt = formatInputPrompt(requiredFields, t);

  return (
    <Screen>
      <ScreenHeader title={t(`tools.${name}.title`)} />
      <View className="flex-1">
        <FormScrollView contentStyle={contentPadding} keyboardClearance={barHeight + FIELD_MESSAGE_CLEARANCE}>
          {children}
          <View testID="calculator-output" aria-live="polite" className="mt-2 gap-3">
            {output?.content}
            {prompt !== null && (
              <InputPromptCard
                icon={CALCULATORS[name].icon}
                prompt={prompt}
                helpText={output ? undefined : t(`tools.${name}.help`)}
              />
            )}
          </View>
          {output?.footnote !== undefined && <Footnote text={output.footnote} />}
          {footer}
          {isKeyboardVisible && <View style={{ height: barHeight }} />}
        </FormScrollView>
        {isKeyboardVisible && (
          <KeyboardResultBar
            summary={output?.summary}
            detail={prompt ?? output?.detail}
            onHeightChange={setBarHeight}
          />
        )}
      </View>
    </Screen>
  );
}
