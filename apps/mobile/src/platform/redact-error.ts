const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;
const CLASS_NAME_PATTERN = /^\w*(Error|Exception)$/;
// A constant such as ERR_CAMERA_UNAVAILABLE, or a small number such as a BLE error code.
const ERROR_CODE_PATTERN = /^([a-z]+(_[a-z]+)+|\d{1,4})$/i;

function getErrorCode(error: Error & { code?: unknown; errorCode?: unknown }): string | undefined {
  return [error.code, error.errorCode].map(String).find((code) => ERROR_CODE_PATTERN.test(code));
}

/**
 * Returns an error with only the class name, the error code and the stack frames of `thrownValue`.
 * The message is dropped whole, because no pattern can recognize a name or an address in it.
 */
export function redactError(thrownValue: unknown): Error {
  const error = thrownValue instanceof Error ? thrownValue : new Error();
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(getErrorCode(error) ?? '[redacted]');
  redactedError.name = CLASS_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}
