// Time zones stay on the server: Hermes throws on any that the phone lacks.
import {tz, TZDate} from '@date-fns/tz';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import type {Day, Instant} from '../../models/time';

export const dayIn = (timeZone: string, instant: Instant): Day =>
  formatISO(new TZDate(instant, timeZone), {representation: 'date'});

export const startOfDayIn = (timeZone: string, day: Day): Instant =>
  parseISO(day, {in: tz(timeZone)}).getTime();
