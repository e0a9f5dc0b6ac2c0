export { LoadError } from './LoadError';
export { MonthStepper } from './MonthStepper';
export { PermissionBanner } from './PermissionBanner';
export { QueryContent } from './QueryContent';
export { QueryScreen } from './QueryScreen';
export { StackScreen } from './StackScreen';
export { useDisclosure } from './useDisclosure';
export { useSaveMutation } from './useSaveMutation';
