import type {Point} from '../../models/geo/point';

export const POSITION_TIMEOUT_MS = 8000;

export type PositionOutcome =
  | {status: 'found'; point: Point}
  /** `unavailable` covers location that is switched off or too slow. */
  | {status: 'refused' | 'unavailable'};

export interface LocationSource {
  /** Whether `readPosition` would run without a question to the user. */
  isAllowed(): Promise<boolean>;
  /** Asks for permission if need be, reads once, and never rejects. */
  readPosition(): Promise<PositionOutcome>;
}
