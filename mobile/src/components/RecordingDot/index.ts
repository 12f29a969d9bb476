export * from './RecordingDot';
