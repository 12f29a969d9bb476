import { range } from 'es-toolkit';
import type { LocationFix } from '../../../mobile/src/device';
import { generateWalk } from '../../tracks/generateWalk';
import { ObservableState } from './ObservableState';
import { DEFAULT_SETTINGS } from './settings';
import { SimulatedClock } from './SimulatedClock';
import { MAX_FIXES_PER_TICK, TrackPlayer } from './TrackPlayer';

const TICK_MS = 100;
const COMPUTER_TIME_MS = Date.parse('2026-09-01T02:00Z');
const FIXES = generateWalk({ seed: 1, lengthM: 400, startTimeMs: Date.parse('2019-02-18T07:45Z') });

function createPlayer(playbackSpeed: number) {
  const settings = new ObservableState({ ...DEFAULT_SETTINGS, playbackSpeed });
  const clock = new SimulatedClock(settings);
  const receivedFixes: LocationFix[] = [];
  const fixAgesMs: number[] = [];
  const player = new TrackPlayer(settings, clock, fix => {
    receivedFixes.push(fix);
    fixAgesMs.push(clock.getTimeMs() - fix.timeMs);
  });
  function runTicks(tickCount: number) {
    range(tickCount).forEach(() => {
      jest.advanceTimersByTime(TICK_MS);
      player.processTick(TICK_MS);
    });
  }
  return { player, clock, receivedFixes, fixAgesMs, runTicks };
}

beforeEach(() => jest.useFakeTimers({ now: COMPUTER_TIME_MS }));
afterEach(() => jest.useRealTimers());

test.each([1, 60, 6_000])(
  'at speed %i a recorded track arrives unchanged, and the clock follows it',
  speed => {
    const { player, receivedFixes, fixAgesMs, runTicks } = createPlayer(speed);
    player.loadRecordedTrack(FIXES);
    runTicks(50);
    player.startPlayback();
    runTicks(2);
    player.pausePlayback();
    runTicks(50);
    player.startPlayback();
    runTicks(4_000);

    expect(receivedFixes).toEqual(FIXES);
    expect(fixAgesMs.filter(ageMs => ageMs < 0 || ageMs > TICK_MS)).toEqual([]);
    expect(player.playback.getState().isPlaying).toBe(false);
  },
);

test('one second at speed 60 plays one minute, on the monotonic clock too', () => {
  const { player, clock, receivedFixes, runTicks } = createPlayer(60);
  player.loadRecordedTrack(FIXES);
  const startMs = clock.getMonotonicTimeMs();
  player.startPlayback();
  runTicks(10);

  expect(receivedFixes).toHaveLength(61);
  expect(clock.getMonotonicTimeMs() - startMs).toBe(60_000);
});

test('a tick delivers a bounded number of fixes', () => {
  const { player, receivedFixes, runTicks } = createPlayer(6_000);
  player.loadRecordedTrack(FIXES);
  player.startPlayback();
  runTicks(1);

  expect(receivedFixes).toHaveLength(MAX_FIXES_PER_TICK);
});

test('the night between two recorded days is skipped', () => {
  const { player, receivedFixes, runTicks } = createPlayer(1);
  const dailyFixes = FIXES.slice(0, 2).map((fix, index) => ({
    ...fix,
    timeMs: fix.timeMs + index * 86_400_000,
  }));
  player.loadRecordedTrack(dailyFixes);
  player.startPlayback();
  runTicks(2);

  expect(receivedFixes).toEqual(dailyFixes);
});

test('a built-in track starts at the device time, and the phone then stays at its end', () => {
  const { player, receivedFixes, runTicks } = createPlayer(6_000);
  player.loadTrack(FIXES);
  player.startPlayback();
  runTicks(30);

  const { lat, lng } = FIXES.at(-1)!;
  expect(receivedFixes[0]).toEqual({ ...FIXES[0], timeMs: COMPUTER_TIME_MS + 1_000 });
  expect(receivedFixes.slice(FIXES.length)).toMatchObject([
    { lat, lng, speedMps: 0 },
    { lat, lng, speedMps: 0 },
  ]);
});
