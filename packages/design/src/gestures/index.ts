export { SwipeableRow } from './SwipeableRow';
export { ZoomableView } from './ZoomableView';
