export { CrashBoundary } from './CrashBoundary';
export { CrashReporter } from './CrashReporter';
