import { CATEGORY_IDS, type CategoryId } from '@ovoo/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getCategoryIcon } from '../../components/CategoryIcon';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useDialogs } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenHeader } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useListProjectNamesQuery } from '../../store/projectApi';
import { SPACING } from '../../theme';
import { PinList } from './PinList';
import { SearchField } from './SearchField';

export function PinListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatCategory } = useFormatters();
  const { showOptionSheet } = useDialogs();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  const { data: projects = [] } = useListProjectNamesQuery();
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState<CategoryId | null>(null);
  const [projectId, setProjectId] = useState<string | null>(null);
  // A deleted project no longer filters the list.
  const project = projects.find(({ id }) => id === projectId);

  async function selectProject(): Promise<void> {
    const selectedId = await showOptionSheet<string | null>({
      title: t('pins.list.projectFilter'),
      options: [
        { value: null, label: t('pins.list.allProjects') },
        ...projects.map(({ id, name }) => ({ value: id, label: name })),
      ],
      selectedValue: project?.id ?? null,
    });
    if (selectedId !== undefined) setProjectId(selectedId);
  }

  function clearFilters(): void {
    setSearchText('');
    setCategoryId(null);
    setProjectId(null);
  }

  const projectFilter = (
    <Chip
      role="button"
      label={project?.name ?? t('pins.list.allProjects')}
      trailingIcon={ChevronDown}
      isSelected={!!project}
      onPress={() => void selectProject()}
      style={isTextEnlarged ? styles.filterRow : styles.headerFilter}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title={t('common.tabs.pins')}
          actions={!isTextEnlarged && projectFilter}
        />
      }>
      <SearchField value={searchText} onChangeText={setSearchText} />
      {isTextEnlarged && projectFilter}
      <ChipRow
        label={t('pins.list.categoryFilter')}
        options={[
          { value: null, label: t('common.all') },
          ...CATEGORY_IDS.map(value => ({
            value,
            label: formatCategory(value),
            icon: getCategoryIcon(value),
          })),
        ]}
        selectedValue={categoryId}
        onSelect={setCategoryId}
      />
      <PinList
        filter={{ searchText, categoryId, projectId: project?.id }}
        variant="allProjects"
        emptyState={
          searchText || categoryId || project ? (
            <EmptyState
              icon={SearchX}
              title={t('pins.list.noMatchTitle')}
              message={t('pins.list.noMatchMessage')}
              action={{
                variant: 'surface',
                label: t('pins.list.clearFilters'),
                onPress: clearFilters,
              }}
            />
          ) : (
            <EmptyState
              icon={MapPin}
              title={t('pins.list.emptyTitle')}
              message={t('pins.list.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterRow: { alignItems: 'flex-start', marginHorizontal: SPACING.lg },
  headerFilter: { maxWidth: '46%' },
});
