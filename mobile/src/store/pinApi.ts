import type { Position } from '@ovoo/core';
import { listPinDrafts, type PinDraft } from '../database/pinDraftRepository';
import type { PinQuery } from '../database/pinRepository';
import type { PinListItem } from '../records/PinService';
import { loadRouteSummary, selectRouteTotals } from '../track/routeSummary';
import { baseApi, createQueryFn } from './baseApi';
import type { UserServices } from './services';

const PIN_PAGE_SIZE = 40;

export type PinFilter = Pick<PinQuery, 'projectId' | 'categoryId' | 'localDate' | 'searchText'>;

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
}

/** Prefers the selected day's route, then the whole route, then the latest pin. */
async function findLastPosition(
  { database, pins }: UserServices,
  { projectId, localDate = null }: PinEditorRequest,
): Promise<Position | null> {
  const summary = await loadRouteSummary(database, projectId);
  const totals = selectRouteTotals(summary, localDate) ?? summary.total;
  if (totals) return totals.lastPosition;
  const [pin] = await pins.listPins({ projectId, limit: 1 });
  return pin ? { lat: pin.lat, lng: pin.lng } : null;
}

async function loadPinEditorSetup(
  services: UserServices,
  request: PinEditorRequest,
): Promise<PinEditorSetup | null> {
  const { pinDrafts, recorder } = services;
  const { projectId, pinId, localDate = null } = request;
  const initialDraft = await (pinId
    ? pinDrafts.openDraft(pinId)
    : pinDrafts.createDraft({
        projectId,
        position: recorder.getPinPosition(projectId),
        isRecording: recorder.getState().projectId === projectId,
        selectedDate: localDate,
      }));
  if (!initialDraft) return null;
  return {
    initialDraft,
    isRestored: (await listPinDrafts(services.database)).some(draft => draft.pinId === pinId),
    mapCenter: initialDraft.position ?? (await findLastPosition(services, request)),
  };
}

const PIN_ROW_TAGS = ['pins', 'photos', 'projects', 'syncOps'] as const;

export const {
  useListPinsInfiniteQuery,
  useGetPinQuery,
  useListPinMarkersQuery,
  useListPhotosQuery,
  useGetPinEditorSetupQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listPins: build.infiniteQuery<PinListItem[], PinFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, offset) =>
          page.length === PIN_PAGE_SIZE ? offset + PIN_PAGE_SIZE : undefined,
      },
      queryFn: createQueryFn(({ pins }, { queryArg, pageParam }) =>
        pins.listPins({ ...queryArg, limit: PIN_PAGE_SIZE, offset: pageParam }),
      ),
      providesTags: PIN_ROW_TAGS,
    }),
    getPin: build.query({
      queryFn: createQueryFn(({ pins }, pinId: string) => pins.findPin(pinId)),
      providesTags: PIN_ROW_TAGS,
    }),
    listPinMarkers: build.query({
      queryFn: createQueryFn(({ pins }, projectId: string) => pins.listPinMarkers(projectId)),
      providesTags: ['pins'],
    }),
    listPhotos: build.query({
      queryFn: createQueryFn(({ photos }, pinId: string) => photos.listPhotos(pinId)),
      providesTags: ['photos', 'syncOps'],
    }),
    getPinEditorSetup: build.query({
      queryFn: createQueryFn(loadPinEditorSetup),
      keepUnusedDataFor: 0,
    }),
  }),
});
