import { json, type RequestHandler } from 'express';
import { ApiError } from '../apiError';

// A valid push is four levels deep.
const MAX_NESTING_DEPTH = 32;

const [QUOTE, BACKSLASH, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] =
  Buffer.from('"\\{}[]');

/** Runs before `JSON.parse`, which blocks the event loop on megabytes of nested brackets. */
function checkNestingDepth(body: Buffer): void {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < body.length; index++) {
    const byte = body[index];
    if (byte === QUOTE) {
      isInString = !isInString;
    } else if (isInString) {
      if (byte === BACKSLASH) index++;
    } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
      depth--;
    } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      depth++;
      if (depth > MAX_NESTING_DEPTH) {
        throw new ApiError('invalid_request', `JSON nesting exceeds ${MAX_NESTING_DEPTH} levels.`);
      }
    }
  }
}

export function createJsonParser(maxByteCount: number): RequestHandler {
  return json({
    limit: maxByteCount,
    verify: (_request, _response, body, encoding) => {
      if (encoding !== 'utf-8') throw new ApiError('invalid_request', 'The body must be UTF-8.');
      checkNestingDepth(body);
    },
  });
}
