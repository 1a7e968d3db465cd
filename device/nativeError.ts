/** Expo modules report a cancelled dialog as a rejection with a `code`. */
export function hasNativeErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
