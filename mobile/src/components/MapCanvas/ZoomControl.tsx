import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { IconButton } from '../IconButton';
import { MAX_ZOOM, MIN_ZOOM } from './projection';

interface ZoomControlProps {
  zoom: number;
  isHorizontal: boolean;
  onChange: (zoomDelta: number) => void;
}

export const ZoomControl = memo(function ZoomControl({
  zoom,
  isHorizontal,
  onChange,
}: ZoomControlProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.control, isHorizontal && styles.horizontal]}>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('common.zoomIn')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onChange(1)}
      />
      <View style={isHorizontal ? styles.columnDivider : styles.rowDivider} />
      <IconButton
        icon={Minus}
        variant="plain"
        label={t('common.zoomOut')}
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => onChange(-1)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  control: {
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  horizontal: { flexDirection: 'row-reverse' },
  columnDivider: { width: 1, marginVertical: SPACING.md, backgroundColor: colors.divider },
  rowDivider: { height: 1, marginHorizontal: SPACING.md, backgroundColor: colors.divider },
}));
