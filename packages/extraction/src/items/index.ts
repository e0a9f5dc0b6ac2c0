export * from './extractLineItems';
