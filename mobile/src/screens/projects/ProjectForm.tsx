import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NOTE_LENGTH, MAX_PROJECT_NAME_LENGTH, projectFieldsSchema } from '@ovoo/core';
import { pick } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Screen, ScreenHeader, ScreenScrollView } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { ProjectListItem } from '../../database/projectRepository';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { TourDateFields } from './TourDateFields';

interface ProjectFormProps {
  /** Without it, the form creates a project. */
  project?: ProjectListItem;
}

export function ProjectForm({ project }: ProjectFormProps): ReactElement {
  const { t } = useTranslation();
  const { projects } = useUserServices();
  const navigation = useRootNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const today = useToday();
  const storedFields = project && {
    ...pick(project, ['name', 'startDate', 'endDate']),
    note: project.note ?? '',
  };
  const form = useForm({
    resolver: zodResolver(projectFieldsSchema),
    mode: 'onChange',
    defaultValues: storedFields ?? { name: '', startDate: today, endDate: today, note: '' },
    // A pull updates the fields that the user has not edited, so Save does not revert them.
    values: storedFields,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const disableGuard = useUnsavedChangesGuard(
    Object.values(form.formState.dirtyFields).some(Boolean),
  );

  const [saveProject, isSaving] = useAsyncAction(
    form.handleSubmit(async fields => {
      await (project ? projects.updateProject(project.id, fields) : projects.createProject(fields));
      disableGuard();
      navigation.goBack();
    }),
  );

  /** iOS does not scroll a multiline input into view when the keyboard shrinks the scroll view. */
  function scrollToFocusedNote(): void {
    if (isNoteFocused) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <Screen
      header={<ScreenHeader title={t(project ? 'projects.form.editTitle' : 'projects.add')} />}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={saveProject} />}>
      <ScreenScrollView ref={scrollViewRef} onLayout={scrollToFocusedNote}>
        <Controller
          control={form.control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('projects.form.name')}
              placeholder={t('projects.form.namePlaceholder')}
              value={field.value}
              onChangeText={field.onChange}
              maxLength={MAX_PROJECT_NAME_LENGTH}
              error={fieldState.error && t('projects.form.nameRequired')}
              autoFocus={!project}
              returnKeyType="done"
            />
          )}
        />
        <FormProvider {...form}>
          <TourDateFields isLocked={project?.status === 'ended'} />
        </FormProvider>
        <Controller
          control={form.control}
          name="note"
          render={({ field }) => (
            <TextField
              ref={field.ref}
              label={t('projects.form.note')}
              placeholder={t('projects.form.notePlaceholder')}
              value={field.value ?? ''}
              onChangeText={field.onChange}
              maxLength={MAX_NOTE_LENGTH}
              multiline
              onFocus={() => setIsNoteFocused(true)}
              onBlur={() => setIsNoteFocused(false)}
            />
          )}
        />
      </ScreenScrollView>
    </Screen>
  );
}
