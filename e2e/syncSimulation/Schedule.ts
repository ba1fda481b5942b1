import type { SeededRandom } from './SeededRandom';
import type { SimulatedPhone } from './SimulatedPhone';
import type { SimulationServer } from './SimulationServer';

/** One edit that the app reported as saved, identified by unique text that the user typed. */
export interface SavedEdit {
  marker: string;
  recordId: string;
  /** The phone and the user whose outbox received it. */
  outboxName: string;
  /** What a later save of the record overwrites: its content, or one checklist item's answer. */
  field: string;
  isDraft: boolean;
  /** The user replaced or discarded it, or was never told that it was saved. */
  isOptional: boolean;
}

/** The state of one run. */
export interface Schedule {
  random: SeededRandom;
  backend: SimulationServer;
  siteId: string;
  turbineId: string;
  /** One phone, valid input and no other writer: nothing justifies a refusal. */
  isUncontended: boolean;
  phones: SimulatedPhone[];
  edits: SavedEdit[];
  trace: string[];
}

export type Step = (schedule: Schedule, phone: SimulatedPhone) => unknown;
