import type { ActivityTracker } from './ActivityTracker';
import type { FakeClock } from './FakeClock';
import { applyFault, type NetworkFault } from './networkFaults';
import { ObservableFlag } from './ObservableFlag';
import { sendHttpRequest, type WireRequest, type WireResponse } from './sendHttpRequest';

/** An exact route such as `POST /sync/pins`, or a pattern that is tested against the route. */
export type RouteMatcher = string | RegExp;
const ANY_ROUTE = /./;

export interface NetworkRequest extends WireRequest {
  timeoutMs: number;
  signal?: AbortSignal;
  /** The uncompressed text of the body. */
  bodyText?: string;
}

export interface LoggedRequest extends Pick<NetworkRequest, 'url' | 'headers' | 'timeoutMs'> {
  route: string;
  bodyText: string;
  /** The size of the body after compression. */
  bodyByteCount: number;
  monotonicTimeMs: number;
  /** Null until the app receives a response. */
  status: number | null;
}

interface FaultRule {
  fault: NetworkFault;
  route: RouteMatcher;
  count: number;
}

export interface HeldRequest {
  waitUntilHeld: () => Promise<void>;
  release: () => void;
}

function matchesRoute(matcher: RouteMatcher, route: string): boolean {
  return typeof matcher === 'string' ? matcher === route : matcher.test(route);
}

/** The path between the device and a real HTTP server. Timeouts run on the fake clock. */
export class FakeNetwork {
  readonly connection = new ObservableFlag(true);
  /** Every attempt in order, failed ones included. */
  readonly requests: LoggedRequest[] = [];
  /** The log retains request bodies, which would distort a memory measurement. */
  isLogEnabled = true;
  private rules: FaultRule[] = [];

  constructor(
    private readonly clock: FakeClock,
    private readonly activity: ActivityTracker,
  ) {}

  setConnected(isConnected: boolean): void {
    this.connection.setValue(isConnected);
  }

  listRequests(route: RouteMatcher): LoggedRequest[] {
    return this.requests.filter(request => matchesRoute(route, request.route));
  }

  /** Applies to the next `count` matching requests. A request gets the oldest fault that matches. */
  injectFault(fault: NetworkFault, scope: Partial<Omit<FaultRule, 'fault'>> = {}): void {
    this.rules.push({ fault, route: ANY_ROUTE, count: Infinity, ...scope });
  }

  clearFaults(): void {
    this.rules = [];
  }

  /** Holds the next matching request before it reaches the server, or after the server answers. */
  holdRequest(route: RouteMatcher, phase: 'request' | 'response' = 'request'): HeldRequest {
    let notifyHeld: () => void;
    let release: () => void;
    const held = new Promise<void>(resolve => (notifyHeld = resolve));
    const released = new Promise<void>(resolve => (release = resolve));
    this.injectFault(
      async ({ sendRequest, waitFor }) => {
        const response = phase === 'response' ? await sendRequest() : undefined;
        notifyHeld();
        await waitFor(released);
        return response ?? sendRequest();
      },
      { route, count: 1 },
    );
    return { waitUntilHeld: () => held, release: () => release() };
  }

  /** Must run inside a tracked operation. */
  async sendRequest(request: NetworkRequest): Promise<WireResponse> {
    const logEntry = this.logRequest(request);
    if (request.signal?.aborted) throw new Error('The request was aborted');
    if (!this.connection.getValue()) throw new Error('The device is offline');
    const rule = this.rules.find(
      ({ route, count }) => count > 0 && matchesRoute(route, logEntry.route),
    );
    if (rule) rule.count--;
    const response = await (rule
      ? applyFault(rule.fault, {
          request,
          sendRequest: overrides => sendHttpRequest({ ...request, ...overrides }),
          waitFor: condition => this.waitFor(condition, request),
        })
      : sendHttpRequest(request));
    // An abort does not undo a request that the server has received.
    if (request.signal?.aborted) throw new Error('The request was aborted');
    logEntry.status = response.status;
    return response;
  }

  private logRequest(request: NetworkRequest): LoggedRequest {
    const { method, url, headers, timeoutMs, body = '', bodyText = '' } = request;
    const logEntry = {
      route: `${method} ${new URL(url).pathname}`,
      url,
      headers,
      timeoutMs,
      bodyText,
      bodyByteCount: Buffer.byteLength(body),
      monotonicTimeMs: this.clock.getMonotonicTimeMs(),
      status: null,
    };
    if (this.isLogEnabled) this.requests.push(logEntry);
    return logEntry;
  }

  private waitFor<Result>(condition: Promise<Result>, request: NetworkRequest): Promise<Result> {
    const { signal, timeoutMs } = request;
    let stopWatching: () => void;
    const failure = new Promise<never>((_resolve, reject) => {
      const failRequest = (): void =>
        reject(new Error(`The request was aborted or exceeded timeoutMs ${timeoutMs}`));
      const cancelTimer = this.clock.scheduleTimeout(failRequest, timeoutMs);
      signal?.addEventListener('abort', failRequest);
      if (signal?.aborted) failRequest();
      stopWatching = () => {
        cancelTimer();
        signal?.removeEventListener('abort', failRequest);
      };
    });
    return this.activity.suspendOperation(
      Promise.race([condition, failure]).finally(() => stopWatching()),
    );
  }
}
