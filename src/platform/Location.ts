import type { Coordinates } from '../domain/geography';

export type PositionResult =
  | { status: 'located'; position: Coordinates }
  | { status: 'denied' }
  /** Location services are off, or no fix arrived before the timeout. */
  | { status: 'unavailable' };

export interface Location {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Prompts for the permission if it is undetermined, and never rejects. */
  getCurrentPosition: () => Promise<PositionResult>;
}
