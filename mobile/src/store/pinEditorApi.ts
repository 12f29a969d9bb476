import type { Position } from '@ovoo/core';
import { listPinDrafts, type PinDraft } from '../database/pinDraftRepository';
import { loadRouteSummary, selectRouteTotals } from '../track/routeSummary';
import { baseApi, createQueryFn } from './baseApi';
import type { UserServices } from './services';

interface PinEditorRequest {
  /** Distinguishes two editors of a new pin, which must not share a cached pin id. */
  routeKey: string;
  projectId: string;
  pinId?: string;
  localDate?: string | null;
}

export interface PinEditorSetup {
  initialDraft: PinDraft;
  /** Whether `initialDraft` holds unsaved values from an editor that was destroyed. */
  isRestored: boolean;
  /** Where the map opens. Null if the project has no position yet. */
  mapCenter: Position | null;
  /** The day whose route the map draws in detail. Null draws the coarser route of all days. */
  routeDate: string | null;
}

async function findLatestPinPosition(
  { pins }: UserServices,
  projectId: string,
): Promise<Position | null> {
  const [pin] = await pins.listPins({ projectId, limit: 1 });
  return pin ? { lat: pin.lat, lng: pin.lng } : null;
}

async function loadPinEditorSetup(
  services: UserServices,
  { projectId, pinId, localDate = null }: PinEditorRequest,
): Promise<PinEditorSetup | null> {
  const { database, pinDrafts, recorder } = services;
  const initialDraft = await (pinId
    ? pinDrafts.openDraft(pinId)
    : pinDrafts.createDraft({
        projectId,
        position: recorder.getPinPosition(projectId),
        isRecording: recorder.getState().projectId === projectId,
        selectedDate: localDate,
      }));
  if (!initialDraft) return null;
  const summary = await loadRouteSummary(database, projectId);
  const preferredDate = initialDraft.position ? initialDraft.localDate : localDate;
  const totals = selectRouteTotals(summary, preferredDate);
  return {
    initialDraft,
    isRestored: (await listPinDrafts(database)).some(draft => draft.pinId === pinId),
    mapCenter:
      initialDraft.position ??
      (totals ?? summary.total)?.lastPosition ??
      (await findLatestPinPosition(services, projectId)),
    routeDate: initialDraft.position || totals ? preferredDate : null,
  };
}

export const { useGetPinEditorSetupQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getPinEditorSetup: build.query({
      queryFn: createQueryFn(loadPinEditorSetup),
      keepUnusedDataFor: 0,
    }),
  }),
});
