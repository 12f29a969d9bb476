export * from './Button';
export * from './buttonVariants';
