import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DEVICE_SIZES } from '../simulator/settings';
import type { Simulator } from '../simulator/Simulator';

/** Reports the status bar and home indicator that the frame draws over the app. */
export function SafeAreaProvider({
  simulator,
  children,
}: PropsWithChildren<{ simulator: Simulator }>): ReactElement {
  const { width, height } = useWindowDimensions();
  const { topInset, bottomInset } = useSyncExternalStore(
    useCallback(listener => simulator.addAppListener('change', listener), [simulator]),
    () => DEVICE_SIZES[simulator.settings.getState().deviceSize],
  );
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = useMemo(
    () => ({ top: topInset, right: 0, bottom: bottomInset, left: 0 }),
    [topInset, bottomInset],
  );
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
