export { buildSampleData } from './sampleData';
