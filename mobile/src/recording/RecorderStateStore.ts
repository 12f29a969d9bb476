import { isEqual } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import type { AppState } from '../device';
import { SnapshotStore } from '../track/SnapshotStore';
import { INITIAL_RECORDER_STATE, type LatestFix, type RecorderState } from './recorderState';

export interface RecorderEvents {
  stateChange: [state: RecorderState];
  /** Emitted for every fix, also in the background. */
  fix: [];
}

/** Everything that the recorder publishes. */
export class RecorderStateStore {
  readonly events = new EventEmitter<RecorderEvents>();
  readonly latestFix: SnapshotStore<LatestFix | null>;
  private state = INITIAL_RECORDER_STATE;

  constructor(appState: AppState) {
    this.latestFix = new SnapshotStore<LatestFix | null>(appState, null);
  }

  getState(): RecorderState {
    return this.state;
  }

  updateState(changes: Partial<RecorderState>): void {
    const state = { ...this.state, ...changes };
    if (isEqual(state, this.state)) return;
    this.state = state;
    this.events.emit('stateChange', state);
  }

  publishFix(fix: LatestFix): void {
    this.latestFix.setSnapshot(fix);
    this.events.emit('fix');
  }
}
