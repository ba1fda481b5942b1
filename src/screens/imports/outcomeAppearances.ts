import Ban from 'lucide-react-native/icons/ban';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';

import type { Appearance } from '../../theme/appearances';
import type { Outcome } from './outcomeRows';

export const outcomeAppearances: Record<Outcome, Appearance> = {
  create: { label: 'New', icon: Plus, tone: 'success' },
  update: { label: 'Updated', icon: PencilLine, tone: 'primary' },
  reject: { label: 'Rejected', icon: Ban, tone: 'danger' },
};
