import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 720;

export function useIsWindowShort(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
