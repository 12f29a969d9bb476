import { parseArgs } from 'node:util';
import { listLogins } from '../seed/listLogins';
import { type DevSettings, readDevSettings, StartupError } from './devSettings';
import { startPreview } from './previewServer';
import { resolvePorts } from './resolvePorts';

interface DevCommand {
  isFakeServer: boolean;
  startApiServer: (settings: DevSettings) => Promise<{ url: string }>;
}

function printUsage(previewUrl: string, apiUrl: string, isFakeServer: boolean): void {
  const serverLines = isFakeServer
    ? [`Fake server    ${apiUrl}`]
    : [
        `Backend        ${apiUrl}`,
        `Admin console  ${apiUrl}/admin`,
        `API reference  ${apiUrl}/api`,
      ];
  const loginLines = listLogins(isFakeServer).map(
    ({ email, password, description }) =>
      `${email.padEnd(20)} ${password.padEnd(18)} ${description}`,
  );
  const lines = ['', `Preview        ${previewUrl}`, ...serverLines, '', ...loginLines, ''];
  console.log(lines.join('\n  '));
}

async function startServers({ isFakeServer, startApiServer }: DevCommand): Promise<void> {
  const { values } = parseArgs({ options: { static: { type: 'boolean', default: false } } });
  const settings = await resolvePorts(readDevSettings());
  const apiServer = await startApiServer(settings);
  const previewUrl = await startPreview({
    port: settings.previewPort,
    environment: { apiUrl: apiServer.url, isFakeServer },
    isStatic: values.static,
  });
  printUsage(previewUrl, apiServer.url, isFakeServer);
}

/** Runs an API server and the preview until SIGINT or SIGTERM. */
export function runDevCommand(command: DevCommand): void {
  // Without a handler, a signal ends the process and skips its `exit` listeners.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  startServers(command).catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}
