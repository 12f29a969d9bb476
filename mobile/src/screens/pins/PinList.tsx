import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { SyncIndicator } from '../../components/SyncIndicator';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import type { PinListItem } from '../../records/PinService';
import { useAppSelector } from '../../store/hooks';
import { useListPinsInfiniteQuery, type PinFilter } from '../../store/pinApi';
import { selectIsRestoring } from '../../store/syncSlice';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { PinSummary, type PinSummaryProps } from './PinSummary';

const PinRow = memo(function PinRow({ pin, variant }: PinSummaryProps): ReactElement {
  return (
    <Card isFlush style={styles.row}>
      <PinSummary pin={pin} variant={variant} />
      <View style={styles.syncIndicator}>
        <SyncIndicator record={pin} />
      </View>
    </Card>
  );
});

interface PinListProps extends Pick<PinSummaryProps, 'variant'> {
  filter: PinFilter;
  emptyState: ReactElement;
  /** Extra padding below the last row. */
  bottomClearance?: number;
}

/** Newest first, loaded a page at a time. */
export function PinList({
  filter,
  variant,
  emptyState,
  bottomClearance = 0,
}: PinListProps): ReactElement {
  const { data, error, originalArgs, hasNextPage, fetchNextPage, refetch } =
    useListPinsInfiniteQuery(filter);
  const pages = useFocusedValue(data?.pages);
  const pins = useMemo(() => pages?.flat(), [pages]);
  const isRestoring = useAppSelector(selectIsRestoring);
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = useBottomInset() + bottomClearance;
  const renderRow = useCallback<ListRenderItem<PinListItem>>(
    ({ item }) => <PinRow pin={item} variant={variant} />,
    [variant],
  );

  const listRef = useRef<FlashListRef<PinListItem>>(null);
  const firstPinId = pins?.[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [originalArgs, firstPinId]);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!pins || (pins.length === 0 && isRestoring)) return <LoadingState />;
  if (pins.length === 0) return emptyState;
  return (
    <FlashList
      ref={listRef}
      data={pins}
      renderItem={renderRow}
      keyExtractor={pin => pin.id}
      refreshControl={refreshControl}
      onEndReached={() => hasNextPage && void fetchNextPage()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  syncIndicator: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
