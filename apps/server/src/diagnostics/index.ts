export { createDiagnosticsRoutes } from './routes';
