import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseTrackFile } from './tracks/parseTrackFile';
import { replayFixes } from './tracks/replayFixes';

const USAGE = 'Usage: npm run -s track:replay -- FILE.csv|FILE.gpx --time-zone ZONE';

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'time-zone': { type: 'string' } },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);
  // Throws for an unknown zone. Without the option, it resolves to the system's zone.
  const { timeZone } = new Intl.DateTimeFormat('en', {
    timeZone: values['time-zone'],
  }).resolvedOptions();
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  console.log(JSON.stringify(await replayFixes(parseTrackFile(text), timeZone), null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
