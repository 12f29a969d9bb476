import { type ReactElement, useState } from 'react';
import { listLogins } from '../../seed/listLogins';
import { useSimulator } from '../simulator/simulatorHooks';

export function LoginList(): ReactElement {
  const { isFakeServer } = useSimulator().environment;
  const [status, setStatus] = useState('Click a value to copy it.');

  function copyValue(value: string): void {
    navigator.clipboard.writeText(value).then(
      () => setStatus(`Copied ${value}`),
      (error: Error) => setStatus(error.message),
    );
  }

  return (
    <>
      <dl className="logins">
        {listLogins(isFakeServer).map(login => (
          <div key={login.email}>
            <dt>{login.description}</dt>
            <dd>
              {[login.email, login.password].map(value => (
                <button key={value} onClick={() => copyValue(value)}>
                  {value}
                </button>
              ))}
            </dd>
          </div>
        ))}
      </dl>
      <p className="hint" role="status">
        {status}
      </p>
    </>
  );
}
