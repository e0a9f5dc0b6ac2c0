export * from './calendar';
export * from './epoch';
