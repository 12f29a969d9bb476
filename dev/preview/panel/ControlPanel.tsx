import type { ReactElement } from 'react';
import { useSimulator } from '../simulator/simulatorHooks';
import { ClockControls } from './ClockControls';
import { Card } from './controls';
import { DisplayControls } from './DisplayControls';
import { FakeServerControls } from './FakeServerControls';
import { LoginList } from './LoginList';
import { PermissionControls } from './PermissionControls';
import { PhoneControls } from './PhoneControls';
import { PlaybackControls } from './PlaybackControls';

export function ControlPanel(): ReactElement {
  const { apiUrl, isFakeServer } = useSimulator().environment;
  return (
    <aside className="panel" aria-label="Control panel">
      <header>
        <img src="/mark.svg" alt="" width={36} height={36} />
        <h1>Ovoo preview</h1>
        {!isFakeServer && (
          <nav>
            <a href={`${apiUrl}/admin`} target="_blank">
              Admin console
            </a>
          </nav>
        )}
      </header>
      <div>
        <Card title="Test logins">
          <LoginList />
        </Card>
        <Card title="GPS">
          <PlaybackControls />
        </Card>
        {isFakeServer && (
          <Card title="Fake server">
            <FakeServerControls />
          </Card>
        )}
      </div>
      <div>
        <Card title="Phone">
          <PhoneControls />
        </Card>
        <Card title="Permissions">
          <PermissionControls />
        </Card>
        <Card title="Display and clock">
          <DisplayControls />
          <ClockControls />
        </Card>
      </div>
    </aside>
  );
}
