import type { CrashReporter } from '../device';

/** Runs `steps` in order. A step's failure is reported and does not prevent the next step. */
export async function runIndependentSteps(
  crashReporter: CrashReporter,
  steps: readonly (() => Promise<void>)[],
): Promise<void> {
  for (const runStep of steps) await runStep().catch(error => crashReporter.reportError(error));
}
