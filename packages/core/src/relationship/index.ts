export * from './loveCounter';
