import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

// The paths of assets/brand/mark.svg: a pole, a scarf and four stones.
const PATHS = [
  'M46 7a2 2 0 0 1 4 0v27h-4z',
  'M52.5 8.5c5-2.6 9-1.2 12.5.8 3.2 1.8 6.5 2.9 11 1.2-2 6.5-7.5 10.3-13.5 9.2-3.7-.7-6.5-.9-10 1z',
  'M35.5 41c0-5.5 5.5-9.5 13-9.5 7 0 12 3.5 12 8.3 0 4.4-5 6.2-12.7 6.2-7.5 0-12.3-1-12.3-5z',
  'M23.5 59c0-6.5 8-10 23-10 15.5 0 26 2 26 8.5 0 5.8-8 8-24 8-16.5 0-25-1-25-6.5z',
  'M10 82c0-8.5 7.5-13.8 20-13.8 13.5 0 22.5 2.8 22.5 11.8 0 7.5-5.5 10-21 10-14.5 0-21.5-1.5-21.5-8z',
  'M55.5 80c0-7.8 4-12.3 13-12.3 10 0 17.5 6 17.5 14.3 0 6.2-5 8-15.5 8-10.5 0-15-2.5-15-10z',
];

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      {PATHS.map(path => (
        <Path key={path} d={path} fill={colors.primary} />
      ))}
    </Svg>
  );
}
