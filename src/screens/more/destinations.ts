import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { Role } from '../../api/generated';
import type { RootRoutes } from '../../navigation/routes';

/** The routes that open without parameters. */
type DestinationRoute = {
  [Name in keyof RootRoutes]: undefined extends RootRoutes[Name] ? Name : never;
}[keyof RootRoutes];

interface Destination {
  route: DestinationRoute;
  title: string;
  subtitle: string;
  icon: LucideIcon;
  /** Restricts the destination to one role. */
  role?: Role;
}

interface DestinationSection {
  title: string;
  destinations: Destination[];
}

const WORK_DESTINATIONS: Destination[] = [
  {
    route: 'Team',
    title: 'Team',
    subtitle: 'Who is on which turbine',
    icon: Users,
    role: 'technician',
  },
  {
    route: 'Notices',
    title: 'Site notices',
    subtitle: 'Updates and weather holds',
    icon: Megaphone,
  },
  {
    route: 'ReviewQueue',
    title: 'Review',
    subtitle: 'Submitted reports and inspections',
    icon: BadgeCheck,
    role: 'supervisor',
  },
  {
    route: 'ServicePlans',
    title: 'Planning',
    subtitle: 'Services for many turbines',
    icon: CalendarClock,
    role: 'supervisor',
  },
  {
    route: 'DayLog',
    title: 'Day log',
    subtitle: 'What each person did, day by day',
    icon: NotebookPen,
    role: 'supervisor',
  },
  { route: 'Turbines', title: 'Turbines', subtitle: 'Status, readings and history', icon: Wind },
  { route: 'Drafts', title: 'Drafts', subtitle: 'Work you haven’t submitted', icon: FilePen },
  { route: 'HoursExport', title: 'Export hours', subtitle: 'Day logs as a timesheet', icon: Clock },
  { route: 'Sync', title: 'Sync', subtitle: 'Work waiting to be sent', icon: RefreshCw },
];

const MANAGEMENT_DESTINATIONS: Destination[] = [
  { route: 'People', title: 'People', subtitle: 'Invitations, roles and access', icon: UserCog },
  { route: 'Sites', title: 'Sites', subtitle: 'Wind farms and their crews', icon: MapPin },
  {
    route: 'Templates',
    title: 'Templates',
    subtitle: 'Checklists and their versions',
    icon: ClipboardList,
  },
  { route: 'ErrorCodes', title: 'Error codes', subtitle: 'What each code means', icon: Hash },
];

export function listDestinationSections(role: Role): DestinationSection[] {
  const workSection = {
    title: 'Work',
    destinations: WORK_DESTINATIONS.filter(destination => (destination.role ?? role) === role),
  };
  return role === 'supervisor'
    ? [workSection, { title: 'Manage', destinations: MANAGEMENT_DESTINATIONS }]
    : [workSection];
}
