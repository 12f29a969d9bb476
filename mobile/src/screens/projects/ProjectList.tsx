import type { ProjectStatus } from '@ovoo/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FAB_CLEARANCE } from '../../components/FAB';
import { LoadingState } from '../../components/LoadingState';
import type { ProjectListItem } from '../../database/projectRepository';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useAppSelector } from '../../store/hooks';
import { useListProjectsQuery } from '../../store/projectApi';
import { selectIsRestoring } from '../../store/syncSlice';
import { SPACING } from '../../theme';
import { ActiveRecordingNotices } from './ActiveRecordingNotices';
import { ProjectCard } from './ProjectCard';

const PAGE_SIZE = 30;

interface ProjectListProps {
  status: ProjectStatus | null;
  onCreate: () => void;
  onClearFilter: () => void;
}

function renderProject({ item }: { item: ProjectListItem }): ReactElement {
  return <ProjectCard project={item} />;
}

export function ProjectList({ status, onCreate, onClearFilter }: ProjectListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ProjectListItem>>(null);
  const paddingBottom = useBottomInset() + FAB_CLEARANCE;
  const isRestoring = useAppSelector(selectIsRestoring);
  const refreshControl = useSyncRefreshControl();
  // One query reads all loaded pages, so a concurrent write cannot repeat or skip a row.
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: projects, error, refetch } = useListProjectsQuery({ status, limit });

  const firstProjectId = projects?.[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [status, firstProjectId]);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!projects || (projects.length === 0 && isRestoring)) return <LoadingState />;
  if (projects.length === 0) {
    return status ? (
      <EmptyState
        icon={ListFilter}
        title={t('projects.noMatch.title')}
        action={{
          variant: 'surface',
          label: t('projects.noMatch.showAll'),
          onPress: onClearFilter,
        }}
      />
    ) : (
      <EmptyState
        icon={MapIcon}
        title={t('projects.empty.title')}
        message={t('projects.empty.message')}
        action={{ label: t('projects.create'), onPress: onCreate }}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={projects}
      renderItem={renderProject}
      ListHeaderComponent={ActiveRecordingNotices}
      keyExtractor={project => project.id}
      refreshControl={refreshControl}
      onEndReached={() => {
        if (projects.length === limit) setLimit(limit + PAGE_SIZE);
      }}
      // The default keeps the scroll position, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: SPACING.sm, paddingBottom }}
    />
  );
}
