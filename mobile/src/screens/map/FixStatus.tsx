import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapLabel } from '../../components/MapCanvas';
import { useIsForeground } from '../../hooks/useDeviceState';
import { useDeviceServices } from '../../hooks/useServices';
import type { LatestFix } from '../../recording/recorderState';

/** Fixes arrive every 1-2 s, so a younger fix is current and needs no timer. */
const CURRENT_FIX_AGE_MS = 5_000;
const MINUTE_MS = 60_000;

/** Renders the caller whenever the displayed age changes, but not in the background. */
function useFixAgeMs({ receivedAtMonotonicMs }: LatestFix): number {
  const { clock, timers } = useDeviceServices();
  const isForeground = useIsForeground();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const ageMs = clock.getMonotonicTimeMs() - receivedAtMonotonicMs;

  useEffect(() => {
    if (!isForeground) return;
    const unitMs = ageMs < MINUTE_MS ? 1_000 : MINUTE_MS;
    return timers.scheduleTimeout(
      requestRender,
      Math.max(CURRENT_FIX_AGE_MS - ageMs, unitMs - (ageMs % unitMs)),
    );
  });

  return ageMs;
}

function FixAccuracy({ fix }: { fix: LatestFix }): ReactElement {
  const { t } = useTranslation();
  const ageMs = useFixAgeMs(fix);

  function formatAge(): string {
    if (ageMs < CURRENT_FIX_AGE_MS) return t('map.fix.ageNow');
    if (ageMs < MINUTE_MS) return t('map.fix.ageSeconds', { count: Math.floor(ageMs / 1_000) });
    return t('map.fix.ageMinutes', { count: Math.floor(ageMs / MINUTE_MS) });
  }

  const values = { accuracyM: Math.ceil(fix.accuracyM), age: formatAge() };
  const isReliable = fix.isUsable && ageMs < MINUTE_MS;
  return (
    <MapLabel
      icon={isReliable ? Satellite : TriangleAlert}
      tone={isReliable ? 'primary' : 'warning'}
      text={t('map.fix.status', values)}
      label={t('map.fix.label', values)}
    />
  );
}

export function FixStatus({ fix }: { fix: LatestFix | null }): ReactElement {
  const { t } = useTranslation();
  return fix ? (
    <FixAccuracy fix={fix} />
  ) : (
    <MapLabel icon={Satellite} tone="warning" text={t('map.fix.waiting')} />
  );
}
