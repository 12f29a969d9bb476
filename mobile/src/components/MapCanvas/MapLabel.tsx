import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createThemedStyles, RADII, SPACING, TONE_COLORS, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

interface MapLabelProps {
  icon: LucideIcon;
  text: string;
  /** Replaces `text` for screen readers. */
  label?: string;
  tone?: Tone;
}

/** A status or a hint over the map. Touches pass through it. */
export function MapLabel({
  icon,
  text,
  label = text,
  tone = 'primary',
}: MapLabelProps): ReactElement {
  const styles = useStyles();
  const { color } = TONE_COLORS[tone];
  return (
    <Row accessible role="note" aria-label={label} style={styles.label}>
      <Icon icon={icon} color={color} size={16} />
      <AppText
        variant="captionStrong"
        color={tone === 'primary' ? 'textPrimary' : color}
        maxFontSizeMultiplier={1.3}
        isNumeric>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  label: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
}));
