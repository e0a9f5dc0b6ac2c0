export * from './dates';
export * from './description';
export * from './occurrences';
export * from './periods';
export * from './prices';
export * from './references';
export * from './timing';
export * from './volumes';
