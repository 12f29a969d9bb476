import type { ReactElement } from 'react';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { Column, type StackProps } from '../Stack';

interface CardProps extends StackProps {
  /** Removes the padding, for a card whose children are touchable up to its edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...stackProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <Column {...stackProps} style={[styles.card, !isFlush && styles.padded, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADII.card, boxShadow: shadows.card },
  padded: { padding: SPACING.lg },
}));
