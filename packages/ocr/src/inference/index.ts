export { optimizeGraph } from './graphOptimizer';
export { appendModel, readDictionary, readModel, type Model } from './model';
export { loadNetwork, type Matrix, type Network } from './network';
