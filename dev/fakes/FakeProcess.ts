import type { Unsubscribe } from '../../mobile/src/device';
import type { ActivityTracker } from './ActivityTracker';

/** A service whose methods may return or throw synchronously instead of returning a promise. */
export type Synchronous<Service> = {
  [Key in keyof Service]: Service[Key] extends (...args: infer Args) => Promise<infer Result>
    ? (...args: Args) => Result | Promise<Result>
    : Service[Key];
};

/**
 * One run of the app. After `kill`, its calls have no effect and never settle, so none of the app's
 * `catch` or `finally` blocks run, as after SIGKILL.
 */
export class FakeProcess {
  isKilled = false;
  private readonly exitCallbacks = new Set<() => void>();

  constructor(private readonly activity: ActivityTracker) {}

  runOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    return new Promise(resolve => {
      if (this.isKilled) return;
      const result = this.activity.trackOperation(operation);
      const deliverResult = (): void => {
        if (!this.isKilled) resolve(result);
      };
      result.then(deliverResult, deliverResult);
    });
  }

  /** Methods are looked up at each call, so a test can spy on `service` after the launch. */
  bindService<Service extends object>(service: Synchronous<NoInfer<Service>>): Service {
    return new Proxy(service, {
      get: (target, key): unknown => {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function') return member;
        return (...args: unknown[]) => this.runOperation((): unknown => member.apply(target, args));
      },
    }) as Service;
  }

  /** Calls `unsubscribe` at the kill unless the app has called the returned function. */
  bindSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    if (this.isKilled) unsubscribe();
    else this.exitCallbacks.add(unsubscribe);
    return () => {
      if (this.exitCallbacks.delete(unsubscribe)) unsubscribe();
    };
  }

  kill(): void {
    this.isKilled = true;
    this.exitCallbacks.forEach(callback => callback());
    this.exitCallbacks.clear();
  }
}
