export * from './LanguageControl';
