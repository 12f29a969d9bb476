import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PinDraft } from '../../database/pinDraftRepository';
import { useDeviceServices, useUserServices } from '../../hooks/useServices';
import { captureError } from '../../store/errorCodes';

const STORE_DELAY_MS = 400;

interface DraftStorage {
  /** Runs `operation` after the previous ones, so Save waits for a photo that is being imported. */
  runOperation: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  /** Runs an operation that deletes the stored draft. After it succeeds, no draft is stored. */
  closeDraft: (operation: () => Promise<unknown>) => Promise<void>;
  /** Never rejects, so the user can leave the editor even when storage is full. */
  discardDraft: () => Promise<void>;
}

/** Stores an edited draft shortly after each change, and at once when the app state changes. */
export function useDraftStorage(draft: PinDraft, isEdited: boolean): DraftStorage {
  const { appState, crashReporter, timers } = useDeviceServices();
  const { pinDrafts } = useUserServices();
  const [mutex] = useState(() => new Mutex());
  const isClosedRef = useRef(false);

  // A failure is not shown: the values are still on screen, and Save names the cause.
  const reportError = (error: unknown): void => void captureError(error, crashReporter);

  const storeDraft = useEffectEvent(() => {
    void mutex.runExclusive(async () => {
      if (!isClosedRef.current) await pinDrafts.storeDraft(draft).catch(reportError);
    });
  });

  useEffect(() => {
    if (!isEdited) return;
    const cancelTimer = timers.scheduleTimeout(() => storeDraft(), STORE_DELAY_MS);
    const unsubscribe = appState.subscribe(() => storeDraft());
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appState, timers, draft, isEdited]);

  function closeDraft(operation: () => Promise<unknown>): Promise<void> {
    return mutex.runExclusive(async () => {
      await operation();
      isClosedRef.current = true;
    });
  }

  return {
    runOperation: operation => mutex.runExclusive(operation),
    closeDraft,
    discardDraft: () => closeDraft(() => pinDrafts.discardDraft(draft.pinId).catch(reportError)),
  };
}
