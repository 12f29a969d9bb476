import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING, TONE_COLORS, useTheme, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { IconTile } from '../IconTile';
import { ScreenScrollView } from '../Screen';
import { Column } from '../Stack';

interface EmptyStateProps extends Pick<ScrollViewProps, 'refreshControl'> {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Fills the content area in place of a list. It scrolls when large text overflows. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  refreshControl,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const palette = { color: colors[TONE_COLORS[tone].color], container: colors.surface };
  return (
    <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <IconTile icon={icon} palette={palette} size={72} />
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xxl },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 144, marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
