import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme';

/** True inside the content of a `Screen` whose footer already covers the bottom inset. */
export const FooterPresenceContext = createContext(false);

/** Returns the padding that keeps content clear of the floating tab bar or the system bar. */
export function useBottomInset(): number {
  const hasFooter = useContext(FooterPresenceContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (hasFooter ? 0 : (tabBarHeight ?? insets.bottom)) + SPACING.md;
}
