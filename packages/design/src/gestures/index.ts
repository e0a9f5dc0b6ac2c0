export { SwipeableRow } from './SwipeableRow';
export { ZoomableView } from './ZoomableView';
export type { ContentTap } from './zoomGeometry';
