export * from './pattern';
export * from './phrase';
