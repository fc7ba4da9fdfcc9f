import {COUNTRY_CODES, type Language} from '../../models/regions/regions';

const localeParts = () =>
  new Intl.DateTimeFormat().resolvedOptions().locale.split('-');

export const deviceLanguage = (): Language =>
  localeParts()[0] === 'es' ? 'es' : 'en';

export const deviceCountry = () =>
  localeParts().find(part => COUNTRY_CODES.includes(part)) ?? null;
