/** A rejection from a native module carries its code beside the message. */
export function createNativeError(code: string, message: string = code): Error {
  return Object.assign(new Error(message), { code });
}
