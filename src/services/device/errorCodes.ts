/** Expo's native modules reject with errors that carry a `code` such as "ERR_PICKER_CANCELLED". */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && "code" in error && error.code === code;
}
