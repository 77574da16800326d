import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';

import { WriterUnreachableError } from './WriterUnreachableError';

/** True for a timeout and for a 5xx response of the backend. */
export function isRetryableError(error: AxiosError): boolean {
  const status = error.response?.status;
  if (status === undefined) {
    return isTimeoutError(error);
  }
  return status >= HttpStatusCode.InternalServerError && !isCaptivePortalStatus(status);
}

/** Maps the error of the last attempt to its outcome. An abort is returned unchanged. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) {
    return error;
  }
  const message = `POST /reports failed: ${error.message}`;
  const status = error.response?.status;
  // Like every 4xx a rate limit fails at once, but its next action is to try again later.
  if (isRetryableError(error) || status === HttpStatusCode.TooManyRequests) {
    return new AnalysisError('writer_unavailable', message, { cause: error });
  }
  // A connection that breaks while the body is read leaves a response with a 2xx status.
  if (status === undefined || status < HttpStatusCode.BadRequest || isCaptivePortalStatus(status)) {
    return new WriterUnreachableError(message, { cause: error });
  }
  return new AnalysisError('writer_rejected', message, { cause: error });
}

/**
 * React Native on Android reports an expired timeout as a network error, because it sets OkHttp's
 * callTimeout but recognizes only SocketTimeoutException. OkHttp's message becomes responseText.
 */
function isTimeoutError({ code, request }: AxiosError): boolean {
  return (
    code === AxiosError.ECONNABORTED ||
    code === AxiosError.ETIMEDOUT ||
    (code === AxiosError.ERR_NETWORK && request?.responseText === 'timeout')
  );
}

function isCaptivePortalStatus(status: number): boolean {
  return status === HttpStatusCode.NetworkAuthenticationRequired;
}
