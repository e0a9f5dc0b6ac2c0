export { ModelError, type ModelConfig } from './client';
export { createModel } from './model';
