export { loadNetwork, readModelFile, type Matrix, type Network } from './network';
