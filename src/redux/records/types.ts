import type {
  DayLogEntry,
  Inspection,
  Notice,
  RecordType,
  ReferenceNumber,
  Report,
  Task,
  Turbine,
  UserNotification,
} from '../../api/generated';

export interface ConfirmedRecords {
  turbine: Turbine;
  task: Task;
  report: Report;
  inspection: Inspection;
  day_log: DayLogEntry;
  notice: Notice;
  notification: UserNotification;
}

/** A record as the server sent it. */
export type ConfirmedRecord = ConfirmedRecords[RecordType];

export type RecordTables = { [TType in RecordType]: Record<string, ConfirmedRecords[TType]> };

/** `current` is loaded at launch, and `history` after it. */
export type CacheTier = 'current' | 'history';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export type CacheEntry = {
  [TType in RecordType]: { type: TType; record: ConfirmedRecords[TType] };
}[RecordType];

export type SyncState = 'pending' | 'failed' | 'conflict';

/** `syncState` is absent when the server has everything. */
type WithSyncState<TRecord> = TRecord & { syncState?: SyncState };

/** The server assigns `reference_number`, so an unconfirmed record has none. */
type Unnumbered<TRecord> = Omit<TRecord, 'reference_number'> & {
  reference_number?: ReferenceNumber;
};

export type LocalTurbine = WithSyncState<Turbine>;
export type LocalTask = WithSyncState<Unnumbered<Task>>;
export type LocalReport = WithSyncState<Unnumbered<Report>>;
export type LocalInspection = WithSyncState<Unnumbered<Inspection>>;
export type LocalDayLogEntry = WithSyncState<DayLogEntry>;
export type LocalNotice = WithSyncState<Notice>;
export type LocalNotification = WithSyncState<UserNotification>;

/** Records as the user sees them: confirmed, with the outbox's edits applied. */
export interface LocalRecords {
  turbine: LocalTurbine;
  task: LocalTask;
  report: LocalReport;
  inspection: LocalInspection;
  day_log: LocalDayLogEntry;
  notice: LocalNotice;
  notification: LocalNotification;
}
