import { sumBy } from 'es-toolkit';
import type { SyncCycle } from './syncCycle';
import type { SyncStage } from './syncStatus';

/** Hides the round trips of small requests without starving any of them on a 32 kbit/s link. */
export const SMALL_REQUEST_CONCURRENCY = 4;

/** Bounds the data that a failing server receives per stage. */
const MAX_CONSECUTIVE_SERVER_ERROR_COUNT = 5;

export interface StageOptions<Item> {
  stage: SyncStage;
  items: readonly Item[];
  /** Can resolve to items that replace its item, which are processed next. */
  processItem: (item: Item) => Promise<Item[] | void>;
  /** The item's share of the progress. Defaults to 1. */
  getWeight?: (item: Item) => number;
  concurrency?: number;
  /** Whether the stage ends after an item when another cycle is requested. */
  isPreemptible?: boolean;
}

/** Rejects with the first error, after every started item has settled. */
export async function runStage<Item>(cycle: SyncCycle, options: StageOptions<Item>): Promise<void> {
  const {
    stage,
    processItem,
    getWeight = () => 1,
    concurrency = 1,
    isPreemptible = false,
  } = options;
  const queue = [...options.items];
  const totalCount = sumBy(queue, getWeight);
  const errors: unknown[] = [];
  let completedCount = 0;

  async function processNextItem(): Promise<void> {
    const item = queue.shift();
    if (item === undefined) return;
    cycle.updateStatus({ progress: { stage, completedCount, totalCount } });
    try {
      const replacementItems = (await processItem(item)) ?? [];
      queue.unshift(...replacementItems);
      completedCount += getWeight(item) - sumBy(replacementItems, getWeight);
    } catch (error) {
      errors.push(error);
    }
  }

  async function processQueue(): Promise<void> {
    while (queue.length > 0 && errors.length === 0) {
      if (isPreemptible && cycle.isNextCycleRequested()) return;
      if (cycle.consecutiveServerErrorCount >= MAX_CONSECUTIVE_SERVER_ERROR_COUNT) {
        cycle.hasSkippedWork = true;
        return;
      }
      await processNextItem();
    }
  }

  cycle.consecutiveServerErrorCount = 0;
  // The first item goes alone, so a dead connection costs one request and one attempt.
  await processNextItem();
  await Promise.all(Array.from({ length: concurrency }, processQueue));
  if (errors.length > 0) throw errors[0];
}
