export * from './DialogProvider';
export type { SheetOption } from './OptionSheet';
