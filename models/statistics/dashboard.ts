import {groupBy} from '../collections';
import type {Day} from '../time';
import {daysOf, firstOfMonth, type Period, type Span} from './periods';
import {isAllIn, sumOf, sumTallies, type Amounts, type Tally} from './tally';

interface History {
  tallies: Partial<Record<Day, Tally>>;
  /** Null on a plan that doesn't show them. */
  views: Partial<Record<Day, number>> | null;
}

export interface Figures extends Tally {
  views: number | null;
}

/** A day, or in a year's chart the month that begins on `day`. */
export interface ChartPoint extends Figures {
  day: Day;
}

export interface Ranked {
  id: string;
  /** Null once the product is deleted. */
  name: string | null;
  /** Against the first in its ranking, from 0 to 1. */
  share: number;
}

/** In percent, but `conversion` in points. Null where nothing compares. */
type Changes = Record<
  'requests' | 'fulfilled' | 'sales' | 'views' | 'conversion',
  number | null
>;

export interface Dashboard {
  period: Period;
  span: Span;
  currency: string;
  totals: Figures;
  points: ChartPoint[];
  topProducts: (Ranked & {packs: number; sales: Amounts})[];
  /** Null on Free. */
  paid: {
    earlier: Span;
    changes: Changes;
    mostViewed: (Ranked & {views: number})[];
  } | null;
}

export const figuresOf = ({tallies, views}: History, days: Day[]): Figures => ({
  ...sumTallies(days.flatMap(day => tallies[day] ?? [])),
  views: views && sumOf(days.map(day => views[day] ?? 0)),
});

export const pointsOf = (history: History, period: Period, span: Span) =>
  [
    ...groupBy(daysOf(span), day =>
      period === 'year' ? firstOfMonth(day) : day,
    ),
  ].map(([day, days]): ChartPoint => ({day, ...figuresOf(history, days)}));

/** Requests for each hundred views. Ordering again takes no view, so it can pass 100. */
export const conversionOf = ({requests, views}: Figures) =>
  views ? (requests * 100) / views : null;

const growth = (now: number, before: number) =>
  before > 0 ? ((now - before) * 100) / before : null;

export function changesOf(now: Figures, before: Figures): Changes {
  const [currency = ''] = Object.keys(before.sales);
  const comparable = isAllIn(currency, {...now.sales, ...before.sales});
  const [rate, earlierRate] = [conversionOf(now), conversionOf(before)];
  return {
    requests: growth(now.requests, before.requests),
    fulfilled: growth(now.fulfilled, before.fulfilled),
    sales: comparable
      ? growth(
          Number(now.sales[currency] ?? 0),
          Number(before.sales[currency] ?? 0),
        )
      : null,
    views: growth(now.views ?? 0, before.views ?? 0),
    conversion:
      rate === null || earlierRate === null ? null : rate - earlierRate,
  };
}
