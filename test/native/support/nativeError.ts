/** What a native module's promise rejects with. */
export const nativeError = code => Object.assign(new Error(code), {code});
