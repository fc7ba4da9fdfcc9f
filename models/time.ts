/** Milliseconds since 1970. */
export type Instant = number;

/** A calendar day as YYYY-MM-DD. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const utcDayOf = (instant: Instant): Day =>
  new Date(instant).toISOString().slice(0, 10);

export const addDays = (day: Day, days: number) =>
  utcDayOf(Date.parse(day) + days * DAY);

export const daysBetween = (from: Day, to: Day) =>
  Math.round((Date.parse(to) - Date.parse(from)) / DAY);
