import type {
  ChangePage,
  ChecklistTemplate,
  Crew,
  DayLogEntry,
  Inspection,
  Notice,
  Person,
  ReferenceData,
  Report,
  Site,
  Task,
  Turbine,
  User,
  UserNotification,
} from '../api/generated';
import { createId } from '../domain/createId';

export const TEST_SITE_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_USER_ID = '00000000-0000-4000-8000-000000000002';
export const TEST_SUPERVISOR_ID = '00000000-0000-4000-8000-000000000003';
export const TEST_TURBINE_ID = '00000000-0000-4000-8000-000000000004';
export const TEST_TEMPLATE_VERSION_ID = '00000000-0000-4000-8000-000000000005';
export const TEST_TEMPLATE_ID = '00000000-0000-4000-8000-000000000006';
export const TEST_CREW_ID = '00000000-0000-4000-8000-000000000007';

/** `FakeClock` starts at 09:00 UTC on this date. */
export const TEST_DATE = '2026-03-10';
const CREATED_AT = `${TEST_DATE}T07:00:00Z`;
const UPDATED_AT = `${TEST_DATE}T08:00:00Z`;

function defineFactory<TValue>(getDefaults: () => TValue) {
  return (overrides: Partial<TValue> = {}): TValue => ({ ...getDefaults(), ...overrides });
}

function getRecordDefaults() {
  return { id: createId(), site_id: TEST_SITE_ID, change_number: 1 };
}

export const createTestSite = defineFactory<Site>(() => ({
  id: TEST_SITE_ID,
  name: 'Harrow Fell',
  timezone: 'Europe/London',
}));

export const createTestCrew = defineFactory<Crew>(() => ({
  id: TEST_CREW_ID,
  name: 'Crew A',
  site_id: TEST_SITE_ID,
}));

export const createTestPerson = defineFactory<Person>(() => ({
  id: createId(),
  display_name: 'Amara Okafor',
  role: 'technician',
  site_ids: [TEST_SITE_ID],
  active: true,
}));

export const createTestUser = defineFactory<User>(() => ({
  ...createTestPerson({ id: TEST_USER_ID, display_name: 'Callum Murray' }),
  email: 'callum@example.com',
  mfa_enrolled: true,
}));

export const createTestTemplate = defineFactory<ChecklistTemplate>(() => ({
  id: TEST_TEMPLATE_VERSION_ID,
  template_id: TEST_TEMPLATE_ID,
  name: 'Six-month service',
  version: 1,
  published: true,
  archived: false,
  updated_at: CREATED_AT,
  sections: [
    {
      title: 'Nacelle',
      items: [
        { key: 'oil_level', text: 'Gearbox oil level', required: true },
        { key: 'brake_pads', text: 'Brake pad wear', required: true },
      ],
    },
  ],
}));

export function createTestReferenceData(overrides: Partial<ReferenceData> = {}): ReferenceData {
  const user = overrides.user ?? createTestUser();
  const supervisor = createTestPerson({
    id: TEST_SUPERVISOR_ID,
    display_name: 'Ingrid Solheim',
    role: 'supervisor',
  });
  return {
    sites: [createTestSite()],
    crews: [],
    people: user.id === supervisor.id ? [user] : [user, supervisor],
    templates: [createTestTemplate()],
    error_codes: [],
    ...overrides,
    user,
  };
}

export const createTestTurbine = defineFactory<Turbine>(() => ({
  ...getRecordDefaults(),
  id: TEST_TURBINE_ID,
  tag: 'T-07',
  model: 'Senvion MM92',
  serial: 'SN-93420',
  status: 'operating',
  latest_readings: [],
}));

export const createTestTask = defineFactory<Task>(() => ({
  ...getRecordDefaults(),
  reference_number: 'TSK-1042',
  turbine_id: TEST_TURBINE_ID,
  title: 'Replace yaw motor',
  description: '',
  priority: 'normal',
  due_date: TEST_DATE,
  error_codes: [],
  assignee_id: TEST_USER_ID,
  status: 'assigned',
  created_by: TEST_SUPERVISOR_ID,
  created_at: CREATED_AT,
  updated_at: UPDATED_AT,
  version: 1,
  events: [],
  comments: [],
}));

export const createTestReport = defineFactory<Report>(() => ({
  ...getRecordDefaults(),
  reference_number: 'RPT-871',
  turbine_id: TEST_TURBINE_ID,
  author_id: TEST_USER_ID,
  error_codes: ['E-104'],
  no_error_code: false,
  started_at: CREATED_AT,
  ended_at: UPDATED_AT,
  problem: 'Yaw motor overheated',
  solution: 'Replaced the brake rectifier',
  status: 'submitted',
  revision: 1,
  created_at: UPDATED_AT,
  updated_at: UPDATED_AT,
  submitted_at: UPDATED_AT,
  revisions: [],
  attachments: [],
}));

export const createTestInspection = defineFactory<Inspection>(() => ({
  ...getRecordDefaults(),
  reference_number: 'INS-233',
  turbine_id: TEST_TURBINE_ID,
  template_version_id: TEST_TEMPLATE_VERSION_ID,
  inspector_id: TEST_USER_ID,
  status: 'submitted',
  started_at: CREATED_AT,
  updated_at: UPDATED_AT,
  submitted_at: UPDATED_AT,
  results: [],
}));

export const createTestDayLogEntry = defineFactory<DayLogEntry>(() => ({
  ...getRecordDefaults(),
  user_id: TEST_USER_ID,
  date: TEST_DATE,
  time: '07:00',
  category: 'work',
  note: 'Climbed T-07',
  created_at: CREATED_AT,
  received_at: CREATED_AT,
  attachments: [],
}));

export const createTestNotice = defineFactory<Notice>(() => ({
  ...getRecordDefaults(),
  kind: 'update',
  text: 'North access road closed',
  created_by: TEST_SUPERVISOR_ID,
  created_at: CREATED_AT,
  acknowledgements: [],
}));

export const createTestNotification = defineFactory<UserNotification>(() => ({
  ...getRecordDefaults(),
  kind: 'task_assigned',
  title: 'New task',
  body: 'T-07: Replace yaw motor',
  created_at: CREATED_AT,
}));

export const createTestChangePage = defineFactory<ChangePage>(() => ({
  turbines: [],
  tasks: [],
  reports: [],
  inspections: [],
  day_logs: [],
  notices: [],
  notifications: [],
  tombstones: [],
  cursor: '1',
  has_more: false,
  server_time: `${TEST_DATE}T09:00:00Z`,
}));
