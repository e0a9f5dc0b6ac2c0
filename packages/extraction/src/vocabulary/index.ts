export * from './languages';
export * from './numberWords';
export * from './regions';
export type { Tag } from './types';
export * from './units';
