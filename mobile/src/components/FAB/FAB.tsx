import type { ReactElement } from 'react';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { IconButton, type IconButtonProps } from '../IconButton';

const FAB_SIZE = 60;

/** The extra bottom padding with which a list's last row scrolls clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + SPACING.lg;

type FABProps = Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>;

export function FAB(props: FABProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <IconButton {...props} variant="primary" iconSize={28} style={[styles.base, { bottom }]} />
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  base: {
    position: 'absolute',
    right: SPACING.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: RADII.card,
    boxShadow: shadows.floating,
  },
}));
