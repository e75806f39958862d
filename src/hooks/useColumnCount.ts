import { useWindowDimensions } from 'react-native';

const SINGLE_COLUMN_FONT_SCALE = 1.3;

/** Returns the number of columns in a grid of cards. */
export function useColumnCount(): number {
  return useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE ? 1 : 2;
}
