import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenHeader } from '../../components/Screen';
import { useUserServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/types';
import { useGetPinEditorSetupQuery } from '../../store/pinEditorApi';
import { PinEditor } from './PinEditor';

export function PinEditorScreen({ route }: RootScreenProps<'PinEditor'>): ReactElement {
  const { t } = useTranslation();
  const { sync } = useUserServices();
  const { projectId, pinId } = route.params;
  const query = useGetPinEditorSetupQuery({ ...route.params, routeKey: route.key });

  // The Pin list opens a pin without its project, whose photos may not be downloaded yet.
  useEffect(() => {
    if (pinId) void sync.openProject(projectId);
  }, [sync, projectId, pinId]);

  if (query.data) return <PinEditor key={query.data.initialDraft.pinId} {...query.data} />;
  return (
    <Screen
      header={<ScreenHeader title={t(pinId ? 'pins.editor.editTitle' : 'pins.editor.newTitle')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
