export { MonthGrid } from './MonthGrid';
export { Screen, type ScreenProps } from './Screen';
export { Stepper } from './Stepper';
