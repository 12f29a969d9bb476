import { compact } from 'es-toolkit';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RouteOff from 'lucide-react-native/icons/route-off';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsRecordingOnDevice } from '../../hooks/useIsRecordingOnDevice';
import { useDeviceServices, useUserServices } from '../../hooks/useServices';
import type { GapNotice, Stall } from '../../recording/recorderState';
import { getLocalDate } from '../../records/localDate';
import { useAppSelector } from '../../store/hooks';
import { LocationBanner } from './LocationBanner';

function StallBanner({ cause, lastFixTimeMs }: Stall): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { permissions } = useDeviceServices();
  const [openSettings] = useAsyncAction(() => permissions.openSettings('battery'));
  const isStorageFull = cause === 'storage_full';
  return (
    <Banner
      tone={isStorageFull ? 'error' : 'warning'}
      icon={isStorageFull ? HardDrive : Satellite}
      title={t(`projectDetail.stall.${cause}`)}
      message={compact([
        lastFixTimeMs !== null &&
          t('projectDetail.stall.lastFix', { time: formatTime(lastFixTimeMs) }),
        t(isStorageFull ? 'projectDetail.storage.advice' : 'projectDetail.stall.signalAdvice'),
      ]).join(' ')}
      action={
        isStorageFull
          ? undefined
          : { label: t('projectDetail.stall.openBatterySettings'), onPress: openSettings }
      }
    />
  );
}

function GapBanner({ startTimeMs, endTimeMs }: GapNotice): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const { clock } = useDeviceServices();
  const { recorder } = useUserServices();
  const isSameDate = getLocalDate(clock, startTimeMs) === getLocalDate(clock, endTimeMs);
  const [startTime, endTime] = [startTimeMs, endTimeMs].map(
    isSameDate ? formatTime : formatDateTime,
  );
  return (
    <Banner
      icon={RouteOff}
      title={t('projectDetail.gap.title')}
      message={t('projectDetail.gap.message', { startTime, endTime })}
      onDismiss={() => recorder.dismissGapNotice()}
    />
  );
}

export function RecordingNotices({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { stall, gapNotice, storageLevel } = useAppSelector(state => state.recording);
  const isRecording = useIsRecordingOnDevice(projectId);
  return (
    <>
      <LocationBanner projectId={projectId} />
      {isRecording && stall && <StallBanner {...stall} />}
      {isRecording && storageLevel !== 'sufficient' && stall?.cause !== 'storage_full' && (
        <Banner
          tone={storageLevel === 'full' ? 'error' : 'warning'}
          icon={HardDrive}
          title={t(
            storageLevel === 'full'
              ? 'projectDetail.stall.storage_full'
              : 'projectDetail.storage.low',
          )}
          message={t('projectDetail.storage.advice')}
        />
      )}
      {gapNotice?.projectId === projectId && <GapBanner {...gapNotice} />}
    </>
  );
}
