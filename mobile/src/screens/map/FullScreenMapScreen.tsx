import Close from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import type { RootScreenProps } from '../../navigation/types';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { DayChips } from './DayChips';
import { ProjectMap } from './ProjectMap';
import { useDateSelection } from './useDateSelection';
import { useProjectDay } from './useProjectDay';

const HEADER_HEIGHT = SPACING.md + MIN_TOUCH_SIZE + SPACING.sm;

export function FullScreenMapScreen({
  navigation,
  route,
}: RootScreenProps<'FullScreenMap'>): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const projectDay = useProjectDay(route.params);
  const selectDate = useDateSelection();
  const fitPadding = useMemo(
    () => ({
      top: top + HEADER_HEIGHT + 88,
      right: right + 48,
      bottom: bottom + 140,
      left: left + 40,
    }),
    [top, right, bottom, left],
  );

  return (
    <Column isFlexible>
      <Row
        gap="xs"
        style={[styles.header, { top: top + SPACING.md, right: right + SPACING.lg, left }]}>
        <DayChips projectDay={projectDay} onSelect={selectDate} style={styles.chips} />
        <IconButton
          icon={Close}
          variant="floating"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
          style={styles.close}
        />
      </Row>
      <ProjectMap
        projectDay={projectDay}
        fitPadding={fitPadding}
        fullScreenInsets={{
          top: top + HEADER_HEIGHT,
          right: right + SPACING.lg,
          bottom: bottom + SPACING.lg,
          left: left + SPACING.lg,
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
  // The chips scroll under the Close button, which hides their clipped edge.
  chips: { flexShrink: 1, marginRight: -SPACING.lg },
  close: { marginLeft: 'auto' },
});
