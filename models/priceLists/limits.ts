export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;

/** An .xlsx is a zip, which can hold a thousand times its size. */
export const MAX_UNPACKED_MEGABYTES = 50;

/** Filled rows under the header. */
export const MAX_ROWS = 20_000;

/** From A1 to the last filled row and column, the empty ones included. */
export const MAX_CELLS = 4_000_000;

/** Keeps the rows within what one call can carry. */
export const MAX_CHARACTERS = 8_000_000;

/** The header is looked for among this many filled rows. */
export const HEADER_SEARCH_ROWS = 50;

export const MAX_EXPORTED_REQUESTS = 10_000;

/** Products of a catalog, or lines of requests. */
export const MAX_EXPORTED_ROWS = 50_000;
