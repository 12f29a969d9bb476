import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

const VISIBILITY_TIMES_MS = { success: 2_500, error: 6_000 };

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIMES_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ type, text1, isVisible, hide }: ToastConfigParams<unknown>): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden={!isVisible} onTouchEnd={() => hide()} gap="md" style={styles.toast}>
      <Icon icon={type === 'error' ? CircleAlert : CircleCheck} color="background" />
      <AppText variant="label" color="background">
        {text1}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastMessage {...params} />,
  error: params => <ToastMessage {...params} />,
};

/** Leaves the header's buttons uncovered. */
const TOP_OFFSET = 68;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
}));
