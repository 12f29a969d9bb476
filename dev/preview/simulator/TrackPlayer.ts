import type { LocationFix } from '../../../mobile/src/device';
import { ObservableState } from './ObservableState';
import type { SettingsState } from './settings';
import type { SimulatedClock } from './SimulatedClock';

const STATIONARY_FIX_INTERVAL_MS = 1_000;
const STATIONARY_READING = { accuracyM: 5, altitudeM: null, speedMps: 0 };
/** Playback skips a longer interval between two fixes, such as a night. */
const MAX_WAIT_MS = 10 * 60_000;
/** Bounds the fixes that the app has received but not yet committed. */
export const MAX_FIXES_PER_TICK = 50;

export interface PlaybackState {
  fixes: readonly LocationFix[];
  playedCount: number;
  isPlaying: boolean;
}

/**
 * Moves the phone along a track. Fixes keep their intervals and are stamped with the device clock,
 * which advances with them.
 */
export class TrackPlayer {
  readonly playback = new ObservableState<PlaybackState>({
    fixes: [],
    playedCount: 0,
    isPlaying: false,
  });
  /** Device time minus track time. */
  private trackOffsetMs = 0;
  private isRecordedTrack = false;
  private lastFixMonotonicMs = -Infinity;

  constructor(
    private readonly settings: SettingsState,
    private readonly clock: SimulatedClock,
    private readonly onFix: (fix: LocationFix) => void,
  ) {}

  /** The track starts at the device time. Outside playback, the phone reports a fix every second. */
  loadTrack(fixes: readonly LocationFix[]): void {
    this.isRecordedTrack = false;
    this.playback.updateState({ fixes, playedCount: 0, isPlaying: false });
  }

  /** The app receives exactly these fixes, with their own timestamps; the clock is set to them. */
  loadRecordedTrack(fixes: readonly LocationFix[]): void {
    const [firstFix] = fixes;
    if (!firstFix) throw new Error('The track contains no fixes');
    this.loadTrack(fixes);
    this.isRecordedTrack = true;
    this.clock.setTime(firstFix.timeMs);
  }

  startPlayback(): void {
    const { fixes, playedCount } = this.playback.getState();
    const nextFix = fixes[playedCount];
    if (!nextFix) return;
    if (this.isRecordedTrack) {
      this.clock.setTime(nextFix.timeMs);
      this.trackOffsetMs = 0;
    } else {
      this.trackOffsetMs = this.clock.getTimeMs() + STATIONARY_FIX_INTERVAL_MS - nextFix.timeMs;
    }
    this.playback.updateState({ isPlaying: true });
  }

  pausePlayback(): void {
    this.playback.updateState({ isPlaying: false });
  }

  /** `elapsedMs` is the real time to which the playback speed applies. */
  processTick(elapsedMs: number): void {
    const { position, playbackSpeed } = this.settings.getState();
    const timeMs = this.clock.getTimeMs();
    const fixAgeMs = this.clock.getMonotonicTimeMs() - this.lastFixMonotonicMs;
    if (this.playback.getState().isPlaying) {
      this.playUntil(timeMs + Math.round(elapsedMs * (playbackSpeed - 1)));
    } else if (!this.isRecordedTrack && fixAgeMs >= STATIONARY_FIX_INTERVAL_MS) {
      this.emitFix({ ...position, ...STATIONARY_READING, timeMs });
    }
  }

  private playUntil(targetTimeMs: number): void {
    const { fixes, playedCount: startIndex } = this.playback.getState();
    let playedCount = startIndex;
    for (const fix of fixes.slice(startIndex, startIndex + MAX_FIXES_PER_TICK)) {
      const timeMs = fix.timeMs + this.trackOffsetMs;
      const isLongWait = timeMs - targetTimeMs > MAX_WAIT_MS;
      this.clock.advanceTo(isLongWait ? timeMs : Math.min(timeMs, targetTimeMs));
      if (timeMs > targetTimeMs) break;
      this.settings.updateState({ position: { lat: fix.lat, lng: fix.lng } });
      this.emitFix({ ...fix, timeMs });
      playedCount += 1;
    }
    if (playedCount === startIndex) return;
    this.playback.updateState({ playedCount, isPlaying: playedCount < fixes.length });
  }

  private emitFix(fix: LocationFix): void {
    this.lastFixMonotonicMs = this.clock.getMonotonicTimeMs();
    this.onFix(fix);
  }
}
