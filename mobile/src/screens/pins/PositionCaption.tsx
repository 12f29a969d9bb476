import type { Position } from '@ovoo/core';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { SPACING } from '../../theme';

/** Five decimals resolve about 1 m. */
export function PositionCaption({ lat, lng }: Position): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.caption}>
      <AppText variant="caption" color="textSecondary">
        {t('pins.position.adjustHint')}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        isNumeric
        selectable>{`${lat.toFixed(5)}, ${lng.toFixed(5)}`}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
});
