import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

const MAX_FONT_SIZE_MULTIPLIER = 1.4;

interface ScreenHeaderProps {
  title: string;
  /** Limits the title to one line of smaller text. */
  isCompact?: boolean;
  /** `large` is for a home tab and has no back button. */
  variant?: 'large' | 'back';
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  isCompact,
  variant = 'back',
  subtitle,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = variant === 'large';
  const titleVariant = isLarge ? 'title' : 'heading';
  return (
    <Row style={styles.header}>
      {!isLarge && (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Column isFlexible style={styles.titles}>
        <AppText
          role="heading"
          variant={isCompact ? 'rowTitle' : titleVariant}
          numberOfLines={isCompact ? 1 : 2}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.md + SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titles: { gap: 2, paddingLeft: SPACING.xs },
});
