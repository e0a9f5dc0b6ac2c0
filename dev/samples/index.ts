export { SAMPLE_IDS, type SampleId } from './catalog';
export { SEPARATOR, type PrintedRow } from './page';
export { renderReceipt, renderScreenshot } from './render';
export { renderSample } from './renderSample';
