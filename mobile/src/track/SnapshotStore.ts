import type { AppState, Unsubscribe } from '../device';

/** The arguments of React's `useSyncExternalStore`. Both functions are bound. */
export interface ExternalStore<Snapshot> {
  readonly subscribe: (listener: () => void) => Unsubscribe;
  readonly getSnapshot: () => Snapshot;
}

/** Holds an immutable value. A change in the background is announced on return to the foreground. */
export class SnapshotStore<Snapshot> implements ExternalStore<Snapshot> {
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly appState: AppState,
    private snapshot: Snapshot,
  ) {}

  readonly getSnapshot = (): Snapshot => this.snapshot;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    let notifiedSnapshot = this.snapshot;
    const notifyListener = (): void => {
      if (notifiedSnapshot === this.snapshot || !this.appState.isForeground()) return;
      notifiedSnapshot = this.snapshot;
      listener();
    };
    this.listeners.add(notifyListener);
    const unsubscribeFromAppState = this.appState.subscribe(notifyListener);
    return () => {
      this.listeners.delete(notifyListener);
      unsubscribeFromAppState();
    };
  };

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  setSnapshot(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.listeners.forEach(notifyListener => notifyListener());
  }
}
