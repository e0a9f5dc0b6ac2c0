export { createApiClient, type ApiClient, type PullPage } from './apiClient';
export { ApiError, hasErrorCode, type ApiErrorCode } from './apiError';
