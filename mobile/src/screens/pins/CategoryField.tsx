import { CATEGORY_IDS, type CategoryId } from '@ovoo/core';
import { chunk } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { getCategoryIcon } from '../../components/CategoryIcon';
import { FieldError } from '../../components/FormField';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { PinDraft } from '../../database/pinDraftRepository';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, ICON_STROKE_WIDTH, RADII, SPACING, useTheme } from '../../theme';

const MAX_COLUMN_COUNT = 4;
/** Above this font scale, a word no longer fits a quarter of the screen's width. */
const MAX_COMPACT_FONT_SCALE = 1.3;

interface CategoryFieldProps extends Pick<PinDraft, 'categoryId'> {
  isSubmitted: boolean;
  onChange: (changes: Partial<PinDraft>) => void;
}

export const CategoryField = memo(function CategoryField({
  categoryId: selectedId,
  isSubmitted,
  onChange,
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCategory } = useFormatters();
  const { colors, categoryColors } = useTheme();
  const styles = useStyles();
  const columnCount =
    useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE ? 2 : MAX_COLUMN_COUNT;

  function renderTile(categoryId: CategoryId, tileCount: number): ReactElement {
    const isSelected = categoryId === selectedId;
    const { color } = categoryColors[categoryId];
    const Glyph = getCategoryIcon(categoryId);
    const label = formatCategory(categoryId);
    return (
      <Touchable
        key={categoryId}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange({ categoryId })}
        style={[
          styles.tile,
          tileCount < MAX_COLUMN_COUNT && styles.equalWidth,
          isSelected && { backgroundColor: color },
        ]}>
        <Glyph
          aria-hidden
          color={isSelected ? colors.onPrimary : color}
          size={26}
          strokeWidth={ICON_STROKE_WIDTH}
        />
        <AppText
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          isCentered>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      <Column role="radiogroup" aria-label={t('pins.category.label')} gap="sm">
        {chunk(CATEGORY_IDS, columnCount).map(rowIds => (
          <Row key={rowIds[0]} style={styles.row}>
            {rowIds.map(categoryId => renderTile(categoryId, rowIds.length))}
          </Row>
        ))}
      </Column>
      {isSubmitted && !selectedId && <FieldError message={t('pins.category.required')} />}
    </Column>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { alignItems: 'stretch' },
  equalWidth: { flexBasis: 0 },
  // In a full row, a label that is wider than `minWidth` widens its tile.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 68,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
