export * from './rows';
export * from './textRow';
