/** The code that a native module rejected with. */
export const errorCodeOf = (error: unknown) =>
  typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : null;
