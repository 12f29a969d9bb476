import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme';
import { Chip } from '../Chip';
import { Row } from '../Stack';

/** Keeps part of the previous chip visible, which shows that the row scrolls. */
const SELECTED_CHIP_OFFSET = 104;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface SelectProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SelectOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A single-choice row that spans the screen's width and scrolls the selected chip into view. */
export function ChipRow<Value extends string | null>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
}: SelectProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetsRef = useRef(new Map<Value, number>());

  useEffect(() => {
    const x = scrollOffsetsRef.current.get(selectedValue);
    if (x !== undefined) scrollViewRef.current?.scrollTo({ x });
  }, [selectedValue]);

  function storeScrollOffset(value: Value, chipX: number): void {
    const x = Math.max(0, chipX - SELECTED_CHIP_OFFSET);
    scrollOffsetsRef.current.set(value, x);
    if (value === selectedValue) scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}>
      <Row role="radiogroup" aria-label={label} style={styles.content}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={String(value)}
            {...option}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            onLayout={event => storeScrollOffset(value, event.nativeEvent.layout.x)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.lg },
});
