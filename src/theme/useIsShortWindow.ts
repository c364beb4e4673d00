import { useWindowDimensions } from 'react-native';

const REGULAR_WINDOW_MINIMUM_HEIGHT = 700;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < REGULAR_WINDOW_MINIMUM_HEIGHT;
}
