import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { createThemedStyles, MOTION_DURATIONS_MS, RADII, SPACING } from '../../theme';

const FADE_IN_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 } },
  animationDuration: MOTION_DURATIONS_MS.fast,
};

interface OverlayProps {
  label: string;
  alignment: 'center' | 'flex-end';
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A modal panel in the app's own view tree. With a native `Modal`, iOS would refuse to present the
 * camera or the share sheet that an option opens while the modal is still being dismissed.
 */
export function Overlay({ label, alignment, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The second tap of a double tap on the opening control must neither confirm nor dismiss.
  const [isGuarded] = useDoubleTapGuard(true);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        {
          justifyContent: alignment,
          paddingTop: insets.top + SPACING.xxl,
          paddingBottom: insets.bottom + SPACING.lg,
        },
        FADE_IN_ANIMATION,
      ]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={isGuarded ? undefined : onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, isGuarded && styles.inert]}>
        {children}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: { alignItems: 'center', paddingHorizontal: SPACING.lg, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.map,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  inert: { pointerEvents: 'none' },
}));
