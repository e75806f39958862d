import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 130;

interface FieldRowProps {
  children: ReactNode;
}

/** Lays fields out side by side, and wraps them when the font scale leaves too little room. */
export function FieldRow({ children }: FieldRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (field) =>
          field && (
            <View className="max-w-full grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
              {field}
            </View>
          ),
      )}
    </View>
  );
}
