export * from './amounts';
export * from './categories';
export * from './currencyMarkers';
export * from './dates';
export { parseDecimalInput, type ParseResult } from './decimals';
export * from './fold';
export * from './phrases';
export * from './spans';
export * from './times';
