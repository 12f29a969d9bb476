import type { PinQuery } from '../database/pinRepository';
import type { PinListItem } from '../records/PinService';
import { baseApi, createQueryFn } from './baseApi';

const PIN_PAGE_SIZE = 40;

export type PinFilter = Pick<PinQuery, 'projectId' | 'categoryId' | 'localDate' | 'searchText'>;

const PIN_ROW_TAGS = ['pins', 'photos', 'projects', 'syncOps'] as const;

export const {
  useListPinsInfiniteQuery,
  useGetPinQuery,
  useListPinMarkersQuery,
  useListPhotosQuery,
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
  }),
});
