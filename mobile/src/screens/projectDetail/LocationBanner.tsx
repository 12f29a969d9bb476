import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceServices } from '../../hooks/useServices';
import type { SettingsPage } from '../../device';
import { useAppSelector } from '../../store/hooks';

/** Names the setting that keeps the project from recording, and links to it. */
export function LocationBanner({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useDeviceServices();
  const problem = useAppSelector(state => state.recording.locationProblem);
  const [openSettings] = useAsyncAction((page: SettingsPage) => permissions.openSettings(page));
  if (problem?.projectId !== projectId) return null;
  return (
    <Banner
      tone="error"
      icon={MapPinOff}
      title={t('projectDetail.locationProblem.title')}
      message={t(`projectDetail.locationProblem.${problem.cause}`)}
      action={{
        label: t('projectDetail.locationProblem.openSettings'),
        onPress: () => openSettings(problem.settingsPage),
      }}
    />
  );
}
