export { SAMPLE_IDS } from './catalog';
export { renderReceipt, renderScreenshot } from './render';
export { renderSample } from './renderSample';
