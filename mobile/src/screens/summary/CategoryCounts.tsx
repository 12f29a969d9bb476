import { CATEGORY_IDS } from '@ovoo/core';
import { countBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Row } from '../../components/Stack';
import { useFormatters } from '../../hooks/useFormatters';
import { RADII, SPACING, useTheme } from '../../theme';
import type { TourDay } from './useTourSummary';

export const CategoryCounts = memo(function CategoryCounts({
  pins,
}: Pick<TourDay, 'pins'>): ReactElement | null {
  const { formatCategory, formatCount } = useFormatters();
  const { categoryColors } = useTheme();
  if (pins.length === 0) return null;
  const pinCounts = countBy(pins, pin => pin.categoryId);
  return (
    <Row isWrapping>
      {CATEGORY_IDS.filter(categoryId => categoryId in pinCounts).map(categoryId => (
        <Row
          key={categoryId}
          style={[styles.item, { backgroundColor: categoryColors[categoryId].container }]}>
          <CategoryIcon categoryId={categoryId} size={28} />
          <AppText variant="captionStrong" style={{ color: categoryColors[categoryId].color }}>
            {`${formatCategory(categoryId)} ${formatCount(pinCounts[categoryId])}`}
          </AppText>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  item: {
    flexShrink: 1,
    gap: 0,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.sm,
  },
});
