import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BrandMark } from '../../components/BrandMark';
import { createThemedStyles, RADII, useTheme } from '../../theme';

const CANVAS_SIZE = 720;
const CONTOUR_PATH =
  'M-78-10C-76-48-44-70-6-72 30-74 50-58 68-34 88-8 86 24 62 48 40 70 8 72-22 68-58 62-80 28-78-10Z';
const CONTOUR_SCALES = [1.15, 1.6, 2.1, 2.7, 3.35, 4.1, 4.9];
const ROUTE_PATH = 'M-150 360C-150 290-40 280-60 220S-170 170-130 105-40 90 0 0';
const WAYPOINTS = [
  { cx: -130, cy: 105 },
  { cx: -60, cy: 220 },
];
const GAP_PATH = 'M0 0C40-70 130-40 130-110S40-190 80-250 170-300 170-360';

/** A route that climbs a contour map to the mark. The canvas is centered and cropped to fit. */
export function SignInIllustration(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.window}>
      <Svg
        width={CANVAS_SIZE}
        height={CANVAS_SIZE}
        viewBox="-360 -360 720 720"
        fill="none"
        style={styles.canvas}>
        {CONTOUR_SCALES.map((scale, index) => (
          <Path
            key={scale}
            d={CONTOUR_PATH}
            transform={`rotate(${index * 9}) scale(${scale})`}
            stroke={colors.primary}
            strokeOpacity={0.16}
            strokeWidth={1.2 / scale}
          />
        ))}
        <Path d={ROUTE_PATH} stroke={colors.routeCasing} strokeWidth={9} />
        <Path d={ROUTE_PATH} stroke={colors.routeLine} strokeWidth={5} />
        <Path
          d={GAP_PATH}
          stroke={colors.routeLine}
          strokeWidth={4}
          strokeDasharray="1 10"
          strokeLinecap="round"
        />
        {WAYPOINTS.map(center => (
          <Circle
            key={center.cy}
            {...center}
            r={8}
            fill={colors.surface}
            stroke={colors.routeLine}
            strokeWidth={4}
          />
        ))}
      </Svg>
      <View style={styles.mark}>
        <BrandMark size={76} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  window: {
    flexGrow: 1,
    minHeight: 136,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.map,
    backgroundColor: colors.mapBackground,
  },
  canvas: { position: 'absolute', top: '50%', left: '50%', margin: -CANVAS_SIZE / 2 },
  mark: {
    padding: 16,
    borderRadius: RADII.map,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
