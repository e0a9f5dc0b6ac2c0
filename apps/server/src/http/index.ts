export { createErrorHandler } from './errorHandler';
export { bindHttpServer, drainHttpServer } from './httpServer';
export { logRequests } from './requestLog';
export { isMultipart, limitUploads, MAX_FIELD_BYTES, readImage } from './uploads';
export {
  decodeInput,
  describeIssues,
  limitBody,
  parseFormBody,
  parseInput,
  parseJsonBody,
} from './validation';
