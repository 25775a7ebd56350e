import { promisify } from 'node:util';
import { MAX_UPLOAD_BYTES } from '@wiama/common/limits.js';
import multer from 'multer';
import { ApiError } from '../../http/ApiError.js';

const FORM_LIMITS = {
  fileSize: MAX_UPLOAD_BYTES,
  files: 2,
  parts: 16,
  fieldSize: 1024,
  fieldNestingDepth: 0,
};

const PROGRESS_INTERVAL_MS = 10_000;
// About 8 kbit/s, which is less than a 2G network sends.
const MIN_BYTES_PER_INTERVAL = 10_000;

// An original can hold a GPS position, so it stays in memory and never reaches a disk.
const parseForm = promisify(multer({ storage: multer.memoryStorage(), limits: FORM_LIMITS }).any());

function convertFormError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('file_too_large', `A file must have at most ${MAX_UPLOAD_BYTES} bytes`);
  }
  return new ApiError('malformed_request', `The multipart body is invalid: ${error.message}`);
}

/**
 * Closes `request` if its sender stops, or sends a few bytes just to keep its slot in the upload
 * queue. Returns the timer.
 */
function startProgressCheck(request) {
  const { socket } = request;
  let previousByteCount = socket.bytesRead;
  return setInterval(() => {
    if (socket.bytesRead - previousByteCount < MIN_BYTES_PER_INTERVAL) {
      request.log.info('Upload stalled');
      request.destroy();
    }
    previousByteCount = socket.bytesRead;
  }, PROGRESS_INTERVAL_MS);
}

/**
 * Reads the multipart body and resolves to `{fields, getFile}`. `getFile(fieldName)` returns that
 * file's buffer, or throws `validation_failed`.
 */
export async function readUploadForm(request, response) {
  if (!request.is('multipart/form-data')) {
    throw new ApiError('malformed_request', 'Content-Type must be multipart/form-data');
  }
  // multer would wait forever for a stream that closed before it began to listen.
  if (request.destroyed) {
    throw new ApiError(
      'malformed_request',
      'The connection closed before the multipart body was read',
    );
  }
  const progressTimer = startProgressCheck(request);
  try {
    await parseForm(request, response);
  } catch (error) {
    throw convertFormError(error);
  } finally {
    clearInterval(progressTimer);
  }

  function getFile(fieldName) {
    const file = request.files.find(({ fieldname }) => fieldname === fieldName);
    if (!file) {
      throw new ApiError('validation_failed', `The file part "${fieldName}" is missing`, {
        [fieldName]: 'required',
      });
    }
    return file.buffer;
  }

  return { fields: { ...request.body }, getFile };
}
