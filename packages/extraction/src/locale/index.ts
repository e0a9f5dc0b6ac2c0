export * from './inferLocale';
export * from './notation';
