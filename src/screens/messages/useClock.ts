import {useTranslation} from 'react-i18next';
import type {Language} from '../../../models/regions/regions';
import type {Instant} from '../../../models/time';
import {useFormat} from '../../context/localeContext';

const clocks: Partial<Record<Language, Intl.DateTimeFormat>> = {};

function wasDaysAgo(instant: Instant, days: number) {
  const day = new Date();
  day.setDate(day.getDate() - days);
  return day.toDateString() === new Date(instant).toDateString();
}

/** Times and days as a chat shows them. */
export function useClock() {
  const {t} = useTranslation();
  const {language, date} = useFormat();
  const clock = (clocks[language] ??= new Intl.DateTimeFormat(language, {
    hour: 'numeric',
    minute: '2-digit',
  }));
  const time = (instant: Instant) => clock.format(instant);
  const pastDay = (instant: Instant) =>
    wasDaysAgo(instant, 1) ? t('messages.yesterday') : date(instant);
  return {
    time,
    day: (instant: Instant) =>
      wasDaysAgo(instant, 0) ? t('messages.today') : pastDay(instant),
    timeOrDay: (instant: Instant) =>
      wasDaysAgo(instant, 0) ? time(instant) : pastDay(instant),
  };
}
