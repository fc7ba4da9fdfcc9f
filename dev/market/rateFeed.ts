import {utcDayOf, type Instant} from '../../models/time';

/** Made-up rates in the form that real feeds use, always dated today. */
export const sampleRateFeed = (now: Instant) => ({
  base: 'USD',
  date: utcDayOf(now),
  rates: {
    PEN: 3.75,
    EUR: 0.92,
    VES: 856.79508184,
    ARS: 1480.5,
    BOB: 6.91,
    BRL: 5.42,
    CAD: 1.38,
    CLP: 967.7346811,
    COP: 3985.2,
    CRC: 505.3,
    DOP: 62.4,
    GBP: 0.78,
    GTQ: 7.67,
    HNL: 26.2,
    MXN: 18.45,
    NIO: 36.62,
    PYG: 7290,
    UYU: 40.1,
  },
});
