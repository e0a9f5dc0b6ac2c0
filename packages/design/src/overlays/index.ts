export { ConfirmDialog } from './ConfirmDialog';
export { OptionSheet } from './OptionSheet';
export { Sheet } from './Sheet';
export { ToastProvider, useToast } from './Toast';
export { useDeferredAction } from './useDeferredAction';
