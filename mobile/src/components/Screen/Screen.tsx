import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterPresenceContext, useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, SPACING } from '../../theme';
import { Column } from '../Stack';

interface ScreenProps {
  header?: ReactNode;
  /** Fixed below the content, above the keyboard and the system navigation bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms need
    // padding. The offset cancels the bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}>
      {header}
      <FooterPresenceContext value={!!footer}>
        <Column isFlexible>{children}</Column>
      </FooterPresenceContext>
      {!!footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
