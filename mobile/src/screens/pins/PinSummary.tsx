import { truncateCodePoints } from '@ovoo/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { PinListItem } from '../../records/PinService';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { PhotoThumbnail } from './PhotoThumbnail';

/** More than two lines can show; it bounds text layout and what a screen reader announces. */
const MAX_EXCERPT_LENGTH = 160;
const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_SIZE = 52;

export interface PinSummaryProps {
  pin: PinListItem;
  /** `allProjects` adds the project's name. `card` replaces the thumbnails with their count. */
  variant: 'allProjects' | 'project' | 'card';
}

/** A button that shows a pin and opens its editor. */
export function PinSummary({ pin, variant }: PinSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatCategory, formatDate, formatDay } = useFormatters();
  const navigation = useRootNavigation();
  const { thumbnails } = pin;
  const isCard = variant === 'card';
  const category = formatCategory(pin.categoryId);
  const excerpt = truncateCodePoints(pin.memo.replace(/\s+/g, ' ').trim(), MAX_EXCERPT_LENGTH);
  const date = variant === 'allProjects' ? formatDate(pin.localDate) : formatDay(pin.localDate);
  const projectName = variant === 'allProjects' && pin.projectName;
  const photoCount =
    thumbnails.length > 0 && t('pins.list.photoCount', { count: thumbnails.length });

  return (
    <Touchable
      aria-label={compact([category, excerpt, date, projectName, photoCount]).join(', ')}
      onPress={() => navigation.navigate('PinEditor', { projectId: pin.projectId, pinId: pin.id })}
      style={[styles.summary, isCard && styles.cardSummary]}>
      <CategoryIcon categoryId={pin.categoryId} />
      <Column isFlexible gap="sm">
        <Column style={[styles.text, !isCard && styles.rowText]}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {excerpt || category}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {compact([excerpt && category, date, isCard && photoCount]).join(' · ')}
          </AppText>
          {!!projectName && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {projectName}
            </AppText>
          )}
        </Column>
        {!isCard && thumbnails.length > 0 && (
          <Row gap="xs" isWrapping>
            {thumbnails.slice(0, MAX_THUMBNAIL_COUNT).map(({ uri }, index) => (
              // An index key lets the list recycle the image views.
              <PhotoThumbnail
                key={index}
                uri={uri}
                size={THUMBNAIL_SIZE}
                label={t('pins.photos.photo', { photoNumber: index + 1 })}
              />
            ))}
            {thumbnails.length > MAX_THUMBNAIL_COUNT && (
              <AppText
                variant="captionStrong"
                color="textSecondary"
                isNumeric>{`+${thumbnails.length - MAX_THUMBNAIL_COUNT}`}</AppText>
            )}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  cardSummary: { flex: 1, paddingRight: 0 },
  text: { gap: 2 },
  // A row's sync indicator is over its top right corner.
  rowText: { paddingRight: MIN_TOUCH_SIZE - SPACING.xs },
});
