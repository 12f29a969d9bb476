import type { CSSProperties, ReactElement } from 'react';
import { DEVICE_SIZES } from '../simulator/settings';
import { useSetting, useSystemState } from '../simulator/simulatorHooks';
import './frame.css';
import { StatusBar } from './StatusBar';
import { LockScreen, SettingsScreen } from './SystemScreens';

/** The app runs in an iframe, so its window dimensions and modals are those of the phone's screen. */
export function PhoneFrame(): ReactElement {
  const { width, height, topInset, bottomInset } = DEVICE_SIZES[useSetting('deviceSize')];
  const { foregroundScreen, processId } = useSystemState();
  const style = {
    '--screen-width': `${width}px`,
    '--screen-height': `${height}px`,
    '--top-inset': `${topInset}px`,
    colorScheme: useSetting('colorScheme'),
  } as CSSProperties;

  return (
    <main className="phone" style={style} aria-label="Phone">
      {processId !== null && (
        <iframe key={processId} title="Ovoo" src="/phone.html" inert={foregroundScreen !== 'app'} />
      )}
      {foregroundScreen === 'lockScreen' && <LockScreen />}
      {foregroundScreen === 'settings' && <SettingsScreen />}
      <StatusBar />
      {bottomInset > 0 && <div className="home-indicator" />}
    </main>
  );
}
