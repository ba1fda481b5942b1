import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Equal from 'lucide-react-native/icons/equal';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Minus from 'lucide-react-native/icons/minus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pause from 'lucide-react-native/icons/pause';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Play from 'lucide-react-native/icons/play';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import Video from 'lucide-react-native/icons/video';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type {
  AttachmentKind,
  DayLogCategory,
  HistoryType,
  ItemResult,
  NoticeKind,
  NotificationKind,
  ReviewDecision,
  Role,
  SubmissionStatus,
  TaskPriority,
  TaskStatus,
  TurbineStatus,
  UploadState,
} from '../api/generated';
import type { Tone } from './themes';

/** How an enum value is shown. It spreads into `Badge`. */
export interface Appearance {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

/** Converts an appearance table to options for a sheet or a choice group, in declaration order. */
export function listAppearanceOptions<Value extends string>(
  appearances: Record<Value, Appearance>,
): (Appearance & { value: Value })[] {
  return (Object.keys(appearances) as Value[]).map(value => ({ ...appearances[value], value }));
}

export const taskStatusAppearances: Record<TaskStatus, Appearance> = {
  new: { label: 'Unassigned', icon: CircleDashed, tone: 'neutral' },
  assigned: { label: 'Assigned', icon: Inbox, tone: 'primary' },
  accepted: { label: 'Accepted', icon: UserCheck, tone: 'primary' },
  in_progress: { label: 'In progress', icon: Play, tone: 'warning' },
  paused: { label: 'Paused', icon: Pause, tone: 'neutral' },
  completed: { label: 'Completed', icon: Check, tone: 'success' },
  declined: { label: 'Declined', icon: UserX, tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: Ban, tone: 'neutral' },
};

export const taskPriorityAppearances: Record<TaskPriority, Appearance> = {
  low: { label: 'Low', icon: ChevronDown, tone: 'neutral' },
  normal: { label: 'Normal', icon: Equal, tone: 'neutral' },
  high: { label: 'High', icon: ChevronUp, tone: 'warning' },
  urgent: { label: 'Urgent', icon: ChevronsUp, tone: 'danger' },
};

export const turbineStatusAppearances: Record<TurbineStatus, Appearance> = {
  operating: { label: 'Operating', icon: Wind, tone: 'success' },
  stopped: { label: 'Stopped', icon: CirclePause, tone: 'danger' },
  maintenance: { label: 'In maintenance', icon: Wrench, tone: 'warning' },
};

export const dayLogCategoryAppearances: Record<DayLogCategory, Appearance> = {
  travel: { label: 'Travel', icon: Car, tone: 'primary' },
  work: { label: 'Work', icon: Wrench, tone: 'success' },
  standby: { label: 'Standby', icon: Hourglass, tone: 'neutral' },
  safety: { label: 'Safety', icon: ShieldCheck, tone: 'danger' },
  weather_hold: { label: 'Weather hold', icon: CloudLightning, tone: 'warning' },
  other: { label: 'Other', icon: Ellipsis, tone: 'neutral' },
};

export const itemResultAppearances: Record<ItemResult, Appearance> = {
  pass: { label: 'Pass', icon: Check, tone: 'success' },
  fail: { label: 'Fail', icon: X, tone: 'danger' },
  na: { label: 'N/A', icon: Minus, tone: 'neutral' },
};

export const submissionStatusAppearances: Record<SubmissionStatus, Appearance> = {
  draft: { label: 'Draft', icon: PencilLine, tone: 'neutral' },
  submitted: { label: 'Submitted', icon: Check, tone: 'success' },
};

export const reviewDecisionAppearances: Record<ReviewDecision, Appearance> = {
  reviewed: { label: 'Reviewed', icon: BadgeCheck, tone: 'success' },
  changes_requested: { label: 'Changes requested', icon: MessageSquareWarning, tone: 'warning' },
};

export const historyTypeAppearances: Record<HistoryType, Appearance> = {
  report: { label: 'Report', icon: FileText, tone: 'primary' },
  inspection: { label: 'Inspection', icon: ClipboardCheck, tone: 'success' },
  task: { label: 'Task', icon: ListChecks, tone: 'neutral' },
  day_log: { label: 'Day log', icon: NotebookPen, tone: 'neutral' },
};

export const roleAppearances: Record<Role, Appearance> = {
  technician: { label: 'Technician', icon: HardHat, tone: 'neutral' },
  supervisor: { label: 'Supervisor', icon: RadioTower, tone: 'primary' },
};

export const attachmentKindAppearances: Record<AttachmentKind, Appearance> = {
  photo: { label: 'Photo', icon: Camera, tone: 'neutral' },
  video: { label: 'Video', icon: Video, tone: 'neutral' },
  file: { label: 'File', icon: Paperclip, tone: 'neutral' },
};

export const uploadStateAppearances: Record<UploadState, Appearance> = {
  pending: { label: 'Waiting to upload', icon: CloudUpload, tone: 'warning' },
  uploaded: { label: 'Uploaded', icon: CloudCheck, tone: 'success' },
  failed: { label: 'Upload failed', icon: CloudAlert, tone: 'danger' },
};

export const noticeKindAppearances: Record<NoticeKind, Appearance> = {
  update: { label: 'Site update', icon: Megaphone, tone: 'primary' },
  weather_hold: { label: 'Weather hold', icon: CloudLightning, tone: 'danger' },
};

export const notificationKindAppearances: Record<NotificationKind, Appearance> = {
  task_assigned: { label: 'New task', icon: Inbox, tone: 'primary' },
  task_reassigned: { label: 'Reassigned', icon: ArrowRightLeft, tone: 'neutral' },
  task_cancelled: taskStatusAppearances.cancelled,
  task_declined: taskStatusAppearances.declined,
  task_commented: { label: 'Comment', icon: MessageSquare, tone: 'neutral' },
  task_unaccepted: { label: 'Not accepted', icon: ClockAlert, tone: 'danger' },
  service_planned: { label: 'Service planned', icon: CalendarClock, tone: 'primary' },
  changes_requested: reviewDecisionAppearances.changes_requested,
  notice_posted: noticeKindAppearances.update,
  weather_hold: noticeKindAppearances.weather_hold,
  all_clear: { label: 'All clear', icon: Sun, tone: 'success' },
};
