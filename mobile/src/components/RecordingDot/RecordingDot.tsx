import type { ReactElement } from 'react';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useIsForeground } from '../../hooks/useDeviceState';
import { createThemedStyles, RADII, SPACING } from '../../theme';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.25 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function RecordingDot(): ReactElement {
  const styles = useStyles();
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.dot, isForeground && !isMotionReduced && PULSE_ANIMATION]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    margin: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
