import { useWindowDimensions } from 'react-native';

const MIN_FULL_SCREEN_HEIGHT = 520;

/** Returns true if the window is shorter than any phone's whole screen. */
export function useIsSplitScreen(): boolean {
  return useWindowDimensions().height < MIN_FULL_SCREEN_HEIGHT;
}
