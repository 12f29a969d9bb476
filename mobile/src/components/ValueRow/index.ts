export * from './ValueRow';
