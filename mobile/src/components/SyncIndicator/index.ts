export * from './SyncIndicator';
