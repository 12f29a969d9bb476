import { DatabaseClosedError } from '../database/Database';
import type { DeviceServices, Unsubscribe } from '../device';
import { SnapshotStore, type ExternalStore } from './SnapshotStore';

export interface RouteSnapshot<Data> {
  status: 'loading' | 'ready' | 'error';
  /** Empty while loading. After an error, the last loaded value. */
  data: Data;
}

export type RouteQueryDependencies = Pick<DeviceServices, 'appState' | 'crashReporter'>;

/** A query that is loaded only while it has listeners and the app is in the foreground. */
export class RouteQuery<Data> implements ExternalStore<RouteSnapshot<Data>> {
  private readonly store: SnapshotStore<RouteSnapshot<Data>>;
  private readonly initialSnapshot: RouteSnapshot<Data>;
  private isStale = true;
  private isLoading = false;

  constructor(
    private readonly dependencies: RouteQueryDependencies,
    emptyData: Data,
    private readonly loadData: (previous: Data) => Promise<Data>,
  ) {
    this.initialSnapshot = { status: 'loading', data: emptyData };
    this.store = new SnapshotStore(dependencies.appState, this.initialSnapshot);
  }

  readonly getSnapshot = (): RouteSnapshot<Data> => this.store.getSnapshot();

  readonly subscribe = (listener: () => void): Unsubscribe => {
    const unsubscribe = this.store.subscribe(listener);
    void this.loadIfStale();
    return () => {
      unsubscribe();
      // React unsubscribes and subscribes in one commit when a screen replaces another.
      void Promise.resolve().then(() => this.releaseUnusedData());
    };
  };

  /** Reloads the data. A screen calls it to retry after the status `error`. */
  readonly invalidate = (): void => {
    this.isStale = true;
    void this.loadIfStale();
  };

  async loadIfStale(): Promise<void> {
    if (this.isLoading) return;
    this.isLoading = true;
    while (this.isStale && this.store.hasListeners() && this.dependencies.appState.isForeground()) {
      this.isStale = false;
      await this.loadSnapshot();
    }
    this.isLoading = false;
    this.releaseUnusedData();
  }

  private async loadSnapshot(): Promise<void> {
    const previous = this.getSnapshot();
    try {
      const data = await this.loadData(previous.data);
      if (previous.status !== 'ready' || data !== previous.data) {
        this.store.setSnapshot({ status: 'ready', data });
      }
    } catch (error) {
      if (error instanceof DatabaseClosedError) return;
      this.dependencies.crashReporter.reportError(error);
      this.store.setSnapshot({ status: 'error', data: previous.data });
    }
  }

  private releaseUnusedData(): void {
    if (this.store.hasListeners()) return;
    this.isStale = true;
    this.store.setSnapshot(this.initialSnapshot);
  }
}
