import {unique} from '../collections';
import {isPaid, type Plan} from '../plans/plan';
import {addDays, daysBetween, utcDayOf, type Day} from '../time';

export const PERIODS = ['week', 'month', 'quarter', 'year'] as const;

export type Period = (typeof PERIODS)[number];

/** Both ends included. */
export interface Span {
  from: Day;
  to: Day;
}

const DAYS_IN = {week: 7, month: 30, quarter: 90};

export const isLocked = (period: Period, plan: Plan) =>
  !isPaid(plan) && (period === 'quarter' || period === 'year');

export const yearOf = (day: Day) => day.slice(0, 4);
export const monthOf = (day: Day) => day.slice(0, 7);
export const firstOfMonth = (day: Day): Day => `${monthOf(day)}-01`;

const yearBefore = (day: Day): Day =>
  `${Number(yearOf(day)) - 1}${day.slice(4).replace('02-29', '02-28')}`;

/**
 * The days of a period that ends today, and those that it is compared with.
 * A year is this month and the eleven before, against the same days a year earlier.
 */
export function spansOf(
  period: Period,
  today: Day,
): Record<'current' | 'earlier', Span> {
  if (period === 'year') {
    const start = new Date(firstOfMonth(today));
    const from = utcDayOf(start.setUTCMonth(start.getUTCMonth() - 11));
    return {
      current: {from, to: today},
      earlier: {from: yearBefore(from), to: yearBefore(today)},
    };
  }
  const days = DAYS_IN[period];
  const endingOn = (to: Day) => ({from: addDays(to, 1 - days), to});
  return {current: endingOn(today), earlier: endingOn(addDays(today, -days))};
}

export const daysOf = ({from, to}: Span) =>
  Array.from({length: daysBetween(from, to) + 1}, (_, index) =>
    addDays(from, index),
  );

/** The fewest month and day sheets that cover `days` of a period from `from` to today. */
export const sheetsCovering = (days: Day[], from: Day) =>
  unique(days.map(day => (firstOfMonth(day) < from ? day : monthOf(day))));
