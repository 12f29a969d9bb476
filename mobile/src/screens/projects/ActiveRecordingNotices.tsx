import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Stack';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { RecordingNotices } from '../projectDetail/RecordingNotices';

/** A launch opens the project list, so an interrupted recording must be reported there too. */
export function ActiveRecordingNotices(): ReactElement | null {
  const projectId = useAppSelector(
    ({ recording }) => recording.projectId ?? recording.locationProblem?.projectId,
  );
  if (!projectId) return null;
  return (
    <Column gap="md" style={styles.container}>
      <RecordingNotices projectId={projectId} />
      {/* The last child adds one gap after the notices, and none when there are no notices. */}
      <View />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
});
