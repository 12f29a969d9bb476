import type { Unsubscribe } from '../../../mobile/src/device';

/** An immutable state object in the shape that `useSyncExternalStore` reads. */
export class ObservableState<State extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updateState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }
}
