import { ApiError, convertToApiError, RateLimitError } from './ApiError.js';

// Express and its body parser report a bad request as an error with a 4xx `status`. Their
// messages can quote the body, so they are replaced.
function convertRequestError(error) {
  if (error instanceof ApiError || !(error.status >= 400 && error.status < 500)) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', `The request body exceeds ${error.limit} bytes`);
  }
  return new ApiError('malformed_request', 'The URL is malformed or the body is not UTF-8 JSON');
}

export function handleError(error, request, response, _next) {
  const apiError = convertToApiError(convertRequestError(error), request.log);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (apiError instanceof RateLimitError) {
    response.set('Retry-After', apiError.retryAfterSeconds);
  }
  response.status(apiError.status).type('json').json({ error: apiError });
}
