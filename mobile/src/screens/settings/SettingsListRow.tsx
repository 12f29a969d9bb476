import type { PropsWithChildren, ReactElement } from 'react';
import { Row } from '../../components/Stack';
import { createThemedStyles, SPACING } from '../../theme';

export function SettingsListRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <Row style={styles.row}>{children}</Row>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.divider },
}));
