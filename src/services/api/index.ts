export { ApiError, getErrorCode, hasErrorCode, isRejection } from './ApiError';
export { type ApiClient, createApiClient, LANGUAGE_MODEL_TIMEOUT_MS } from './createApiClient';
export { describeError, SIGN_IN_RETRY_MESSAGE } from './describeError';
export { API_ENUMS, API_LIMITS } from './generated/constants.gen';
export type * from './generated/types.gen';
