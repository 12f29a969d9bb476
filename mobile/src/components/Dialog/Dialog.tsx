import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import type { SelectOption } from '../ChipRow';
import { Overlay } from './Overlay';

export interface DialogOptions<Value> {
  title: string;
  message?: string;
  /** Shown below `message`, in the same scroll view. */
  content?: ReactNode;
  /** In display order. A cancel button follows them. */
  actions: readonly (SelectOption<Value> & { variant?: ButtonVariant })[];
  cancelLabel?: string;
}

interface DialogProps<Value> extends DialogOptions<Value> {
  onClose: (value: Value | undefined) => void;
}

export function Dialog<Value>({
  title,
  message,
  content,
  actions,
  cancelLabel,
  onClose,
}: DialogProps<Value>): ReactElement {
  const { t } = useTranslation();
  const dismissDialog = (): void => onClose(undefined);
  return (
    <Overlay label={title} alignment="center" onDismiss={dismissDialog}>
      <ScrollView
        persistentScrollbar
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {!!message && <AppText color="textSecondary">{message}</AppText>}
        {content}
      </ScrollView>
      {actions.map(({ value, ...buttonProps }) => (
        <Button key={buttonProps.label} {...buttonProps} onPress={() => onClose(value)} />
      ))}
      <Button variant="neutral" label={cancelLabel ?? t('common.cancel')} onPress={dismissDialog} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginBottom: SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.sm },
});
