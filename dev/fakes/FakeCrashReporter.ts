import type { CrashReporter } from '../../mobile/src/device';

export class FakeCrashReporter implements CrashReporter {
  userId: string | null = null;
  readonly errors: unknown[] = [];

  setUserId(userId: string | null): void {
    this.userId = userId;
  }

  reportError(error: unknown): void {
    this.errors.push(error);
  }
}
