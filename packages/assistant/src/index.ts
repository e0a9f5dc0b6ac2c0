export { createAssistant, type Assistant } from './assistant';
export { ModelError, type ModelConfig } from './model';
export { warmUpParser } from './parser';
