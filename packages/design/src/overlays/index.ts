export { ConfirmDialog } from './ConfirmDialog';
export { CoverProvider } from './Cover';
export { OptionSheet } from './OptionSheet';
export { Overlay } from './Overlay';
export { Sheet } from './Sheet';
export { ToastProvider, useToast } from './Toast';
export { useDeferredAction } from './useDeferredAction';
