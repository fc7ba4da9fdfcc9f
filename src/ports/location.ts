import type {Point} from '../../models/geo/point';

/** `exact` uses GPS, which is slow or silent indoors. */
export type Precision = 'rough' | 'exact';

export const POSITION_TIMEOUT_MS = {rough: 8000, exact: 20_000};

export type PositionOutcome =
  | {status: 'found'; point: Point; withinMetres: number}
  /** `unavailable` covers location that is switched off or too slow. */
  | {status: 'refused' | 'unavailable'};

export interface LocationSource {
  /** Whether `readPosition` would run without a question to the user. */
  isAllowed(): Promise<boolean>;
  /** Asks for permission if need be, reads once, and never rejects. */
  readPosition(precision: Precision): Promise<PositionOutcome>;
}
