/** Expo modules reject with an Error whose `code` is derived from the native exception's class name. */
export function createNativeError(code: string, message: string = code): Error {
  return Object.assign(new Error(message), { code });
}
