export * from './CategoryIcon';
