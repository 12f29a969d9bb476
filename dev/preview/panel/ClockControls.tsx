import { milliseconds } from 'date-fns';
import type { ReactElement } from 'react';
import { useDeviceTime, useSimulator } from '../simulator/simulatorHooks';
import { Select, useSettingControl } from './controls';

const TIME_ZONES = ['Asia/Ulaanbaatar', 'Asia/Hovd', 'Asia/Seoul', 'UTC'];
const CLOCK_STEPS = [
  { label: '+5 min', durationMs: milliseconds({ minutes: 5 }) },
  { label: '+1 day', durationMs: milliseconds({ days: 1 }) },
];

export function ClockControls(): ReactElement {
  const { clock, trackPlayer } = useSimulator();

  function advanceClock(durationMs: number): void {
    trackPlayer.pausePlayback();
    clock.advanceTo(clock.getTimeMs() + durationMs);
  }

  function resetClock(): void {
    trackPlayer.pausePlayback();
    clock.setTime(Date.now());
  }

  return (
    <>
      <Select
        label="Time zone"
        options={TIME_ZONES.map(timeZone => [timeZone, timeZone])}
        {...useSettingControl('timeZone')}
      />
      <div className="field">
        Clock <time>{useDeviceTime('yyyy-MM-dd HH:mm')}</time>
      </div>
      <div className="actions">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => advanceClock(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={resetClock}>Reset clock</button>
      </div>
    </>
  );
}
