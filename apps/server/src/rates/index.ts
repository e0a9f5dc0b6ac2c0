export { createRateSource, type GetRateTable } from './rateSource';
