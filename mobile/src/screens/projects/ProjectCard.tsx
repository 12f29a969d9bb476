import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { SyncIndicator } from '../../components/SyncIndicator';
import { Touchable } from '../../components/Touchable';
import type { ProjectListItem } from '../../database/projectRepository';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';

interface ProjectCardProps {
  project: ProjectListItem;
}

export const ProjectCard = memo(function ProjectCard({ project }: ProjectCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDateRange } = useFormatters();
  const navigation = useRootNavigation();
  const dateRange = formatDateRange(project.startDate, project.endDate);
  const accessibilityLabel = [
    project.name,
    dateRange,
    t(`common.status.${project.status}`),
    t('projects.pinCount', { count: project.pinCount }),
  ].join(', ');
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
        style={styles.content}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {project.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {dateRange}
        </AppText>
        <Row isWrapping style={styles.badges}>
          <StatusBadge status={project.status} />
          <Badge icon={MapPin} tone="neutral" label={formatCount(project.pinCount)} />
        </Row>
      </Touchable>
      <View style={styles.syncIndicator}>
        <SyncIndicator record={project} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  content: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.card },
  badges: { marginTop: SPACING.sm, marginRight: MIN_TOUCH_SIZE },
  syncIndicator: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
