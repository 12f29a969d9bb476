import { Injectable } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { PageError } from '../pages/page.error';
import { normalizeAddress } from './normalize-address';

const FAILURE_WINDOW_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;
const KNOWN_CLIENT_SECONDS = 30 * 24 * HOUR_SECONDS;

export const MAX_FAILURES_PER_CLIENT = 10;
export const MAX_FAILURES_PER_ACCOUNT = 20;
export const MAX_FAILURES_PER_ADDRESS = 100;
export const MAX_HOURLY_REGISTRATIONS_PER_ADDRESS = 100;
export const MAX_HOURLY_SESSIONS_PER_ADDRESS = 1_000;

type Counter = [limiter: RateLimiterMemory, key: string];

function createLimiter(
  points: number,
  durationSeconds = FAILURE_WINDOW_SECONDS,
): RateLimiterMemory {
  return new RateLimiterMemory({ points, duration: durationSeconds });
}

function getClientKey(account: string, address: string): string {
  return `${normalizeAddress(address)} ${account}`;
}

async function decrementCounters(counters: Counter[]): Promise<void> {
  await Promise.all(counters.map(([limiter, key]) => limiter.reward(key)));
}

/** A rejected attempt is not counted, so one locked account cannot exhaust its address's limit. */
async function incrementCounters(counters: Counter[]): Promise<void> {
  for (const [index, [limiter, key]] of counters.entries()) {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
    if (consumedPoints > limiter.points) {
      await decrementCounters(counters.slice(0, index + 1));
      throw new PageError(429, 'rateLimited', Math.max(1, Math.ceil(msBeforeNext / 60_000)));
    }
  }
}

/**
 * Limits password attempts and registrations; token refresh and sync are never limited. A client is
 * one account at one address. A client that has signed in before is subject only to its own limit,
 * so failures by others, at its address or on its account, cannot lock it out.
 */
@Injectable()
export class ThrottleService {
  private readonly clientFailures = createLimiter(MAX_FAILURES_PER_CLIENT);
  private readonly accountFailures = createLimiter(MAX_FAILURES_PER_ACCOUNT);
  private readonly addressFailures = createLimiter(MAX_FAILURES_PER_ADDRESS);
  private readonly knownClients = createLimiter(1, KNOWN_CLIENT_SECONDS);
  private readonly registrations = createLimiter(
    MAX_HOURLY_REGISTRATIONS_PER_ADDRESS,
    HOUR_SECONDS,
  );
  private readonly anonymousSessions = createLimiter(MAX_HOURLY_SESSIONS_PER_ADDRESS, HOUR_SECONDS);

  /** Counts the attempt before `verify` runs, so that concurrent attempts cannot exceed a limit. */
  async limitPasswordAttempt(
    account: string,
    address: string,
    verify: () => Promise<boolean>,
  ): Promise<boolean> {
    const clientKey = getClientKey(account, address);
    const counters: Counter[] = [[this.clientFailures, clientKey]];
    if (!(await this.knownClients.get(clientKey))) {
      counters.push(
        [this.accountFailures, account],
        [this.addressFailures, normalizeAddress(address)],
      );
    }
    await incrementCounters(counters);
    if (!(await verify())) return false;
    await decrementCounters(counters);
    await this.trustClient(account, address);
    return true;
  }

  async trustClient(account: string, address: string): Promise<void> {
    const clientKey = getClientKey(account, address);
    await this.clientFailures.delete(clientKey);
    await this.knownClients.set(clientKey, 1, KNOWN_CLIENT_SECONDS);
  }

  limitRegistration(address: string): Promise<void> {
    return incrementCounters([[this.registrations, normalizeAddress(address)]]);
  }

  limitAnonymousSession(address: string): Promise<void> {
    return incrementCounters([[this.anonymousSessions, normalizeAddress(address)]]);
  }
}
