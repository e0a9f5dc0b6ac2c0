export * from './extractLineItems';
export * from './reconcileItems';
