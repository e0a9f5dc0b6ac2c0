export * from './breakdown';
export * from './selectTotal';
