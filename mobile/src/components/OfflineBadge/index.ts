export * from './OfflineBadge';
