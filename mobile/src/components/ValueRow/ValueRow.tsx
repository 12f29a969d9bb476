import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Stack';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function ValueRow({ label, value, valueColor }: ValueRowProps): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} isWrapping style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="label" color={valueColor} isNumeric>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
});
