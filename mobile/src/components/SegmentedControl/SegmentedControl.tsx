import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import type { SelectProps } from '../ChipRow';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            {isSelected && <Icon icon={Check} color="primary" size={18} />}
            <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
