import { startTestServer } from './TestServer';

/** Builds the preview once and starts the backend that all workers share. */
export default async function startSharedServer(): Promise<() => Promise<void>> {
  const { server, stopServer } = await startTestServer();
  process.env.E2E_SERVER = JSON.stringify(server);
  return stopServer;
}
