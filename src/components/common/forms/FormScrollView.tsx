import { createContext, type ReactNode, useRef } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Leaves room for a field's message between the caret and the keyboard. */
const DEFAULT_KEYBOARD_CLEARANCE = 56;

interface FieldScrolling {
  scrollToField: (field: View | null) => void;
  setFocusedField: (field: View | null) => void;
}

export const FieldScrollingContext = createContext<FieldScrolling | null>(null);

interface FormScrollViewProps {
  children: ReactNode;
  /** An overlay is resized above the keyboard by OverlayFrame. A screen is not resized, and scrolls instead. */
  isInOverlay?: boolean;
  contentStyle?: ViewStyle;
  /** The distance in points that a screen keeps between the caret and the keyboard. */
  keyboardClearance?: number;
}

/** Keeps the focused field, or the first invalid one, in view. */
export function FormScrollView({
  children,
  isInOverlay = false,
  contentStyle,
  keyboardClearance = DEFAULT_KEYBOARD_CLEARANCE,
}: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);

  function scrollToField(field: View | null): void {
    if (contentRef.current)
      field?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  function setFocusedField(field: View | null): void {
    focusedFieldRef.current = field;
  }

  const content = (
    <FieldScrollingContext value={{ scrollToField, setFocusedField }}>
      <View ref={contentRef} collapsable={false} className="gap-3" style={contentStyle}>
        {children}
      </View>
    </FieldScrollingContext>
  );

  if (isInOverlay) {
    return (
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={() => scrollToField(focusedFieldRef.current)}
      >
        {content}
      </ScrollView>
    );
  }
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      bottomOffset={keyboardClearance}
    >
      {content}
    </KeyboardAwareScrollView>
  );
}
