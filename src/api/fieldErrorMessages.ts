import type { FieldError } from './generated';

/** A field without a label has messages that need none. */
const FIELD_LABELS: Record<string, string> = {
  assignee_id: 'Assignee',
  category: 'Category',
  code: 'Code',
  crew_id: 'Crew',
  current_password: 'Current password',
  date: 'Date',
  description: 'Description',
  display_name: 'Name',
  due_date: 'Due date',
  email: 'Email',
  end_time: 'End time',
  ended_at: 'End',
  error_codes: 'Error codes',
  file: 'File',
  model: 'Model',
  name: 'Name',
  new_password: 'New password',
  note: 'Note',
  parts: 'Parts used',
  password: 'Password',
  problem: 'Problem',
  question: 'Question',
  recurrence: 'Repeat',
  results: 'Checklist',
  sections: 'Checklist',
  serial: 'Serial',
  site_ids: 'Sites',
  solution: 'Solution',
  started_at: 'Start',
  tag: 'Tag',
  task_id: 'Task',
  template_version_id: 'Checklist',
  text: 'Text',
  time: 'Time',
  timezone: 'Timezone',
  title: 'Title',
  turbine_id: 'Turbine',
  turbine_ids: 'Turbines',
};

/** Keyed by `field:code`, or by `code` alone for any field. */
const MESSAGES: Record<string, string> = {
  required: 'This is required.',
  invalid: 'This is not valid.',
  incorrect: 'This is incorrect.',
  too_long: 'This is too long.',
  too_short: 'This is too short.',
  too_many: 'There are too many.',
  too_few: 'Choose at least one.',
  out_of_range: 'This is outside the allowed range.',
  duplicate: 'This is already in use.',
  unavailable: 'This is not available at this site.',
  in_future: 'This cannot be in the future.',
  in_past: 'This cannot be in the past.',
  before_start: 'This cannot be before the start.',
  below_minimum: 'The maximum cannot be below the minimum.',
  illegal_transition: 'The task cannot move to this status any more.',
  linked_record_required: 'Submit a report or inspection for this task first.',
  task_finished: 'This task is already finished.',
  conflicts_with_assignee: 'Choose a person or a crew, not both.',
  conflicts_with_no_code: 'Remove the codes or turn off "No code".',
  fixed_by_source: 'A follow-up stays on the inspected turbine.',
  not_failed: 'Only a failed item can have a follow-up.',
  day_closed: 'An entry can be changed only on the day it was written.',
  result_required: 'A required item has no result.',
  note_required: 'A failed item needs a note.',
  not_submitted: 'Only submitted work can be reviewed.',
  reading_unexpected: 'An item takes no reading.',
  unknown_item: 'An item is not in this checklist.',
  unpublished_version_exists: 'This checklist already has an unpublished version.',
  already_planned: 'Tasks already exist for this date.',
  last_supervisor: 'Every site needs an active supervisor. Make someone else a supervisor first.',
  sign_in_required:
    'Their password or two-factor was already reset, and they have not signed in since. If both are lost, ask whoever runs your Uptower server.',
  own_account: 'Change your own password and two-factor in Profile.',
  deactivated: 'Reactivate this account first.',
  has_members: 'Remove this crew’s members first.',
  has_tasks: 'Reassign this crew’s unfinished tasks first.',
  has_service_plans: 'Reassign this crew’s repeating services first.',
  'email:invalid': 'Enter an email such as name@company.com.',
  'email:duplicate': 'Someone already has an account with this email.',
  'email:immutable': 'The email cannot change after the invitation is accepted.',
  'crew_id:unavailable': 'This crew belongs to another site.',
  'tag:duplicate': 'This site already has a turbine with this tag.',
  'code:invalid': 'This code is wrong, already used or expired.',
  'new_password:too_short': 'Use at least 10 characters.',
  'assignee_id:unavailable': 'This person is inactive or does not work at this site.',
  'template_version_id:unavailable': 'This version is not published.',
  'task_id:unavailable': 'It no longer exists. Save again to send this without its task.',
  'source_inspection_id:unavailable': 'Submit the inspection first.',
  'error_codes:required': 'Add a code or choose "No code".',
  'error_codes:invalid': 'Use up to 20 letters, digits, "-" or "_".',
  'revision:too_many': 'This report has reached its limit of 50 revisions.',
  'sections:required': 'Add at least one item.',
};

/** `results.oil_level` belongs to the field `results`. */
function getRootField(path: string): string {
  return path.split('.')[0] ?? path;
}

export function getFieldLabel(path: string): string | undefined {
  return FIELD_LABELS[getRootField(path)];
}

export function describeFieldError({ field, code }: FieldError): string {
  return MESSAGES[`${getRootField(field)}:${code}`] ?? MESSAGES[code] ?? 'This was not accepted.';
}
