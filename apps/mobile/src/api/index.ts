export { createApiClient, type ApiClient } from './apiClient';
export { ApiError, hasErrorCode, type ApiErrorCode } from './apiError';
