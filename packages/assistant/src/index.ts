export { createAssistant, type Assistant, type AssistantOptions } from './assistant';
export { ModelError, type ModelConfig } from './model';
export { warmUpParser } from './parser';
