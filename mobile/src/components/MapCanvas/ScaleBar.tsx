import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapCamera } from '../../device';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { floorToScaleStep, getMetersPerPixel } from './projection';

const MAX_WIDTH_PX = 96;

export function ScaleBar({ camera }: { camera: MapCamera }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const metersPerPixel = getMetersPerPixel(camera);
  const lengthM = floorToScaleStep(metersPerPixel * MAX_WIDTH_PX);
  const distance =
    lengthM < 1000
      ? t('map.meters', { value: lengthM })
      : t('map.kilometers', { value: lengthM / 1000 });
  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })}>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} isNumeric style={styles.text}>
        {distance}
      </AppText>
      <View style={[styles.bar, { width: lengthM / metersPerPixel }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  text: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: colors.mapBackground,
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textPrimary },
}));
