export { limitBody, limitLargeBody, limitUploads } from './bodyLimits';
export { createErrorHandler } from './errorHandler';
export { bindHttpServer, drainHttpServer } from './httpServer';
export { isMultipart, parseImageForm } from './multipart';
export { logRequests } from './requestLog';
export { decodeInput, describeIssues, parseInput, parseJsonBody } from './validation';
