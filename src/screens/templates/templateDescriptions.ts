import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import type { ChecklistItem, ChecklistSection, ChecklistTemplate } from '../../api/generated';
import { countChecklistItems } from '../../domain/checklists';
import { formatCount } from '../../domain/formatCount';
import { formatLimits } from '../../domain/readings';
import { submissionStatusAppearances, type Appearance } from '../../theme/appearances';

export function getVersionAppearance({ archived, published }: ChecklistTemplate): Appearance {
  if (archived) {
    return { label: 'Archived', icon: Archive, tone: 'neutral' };
  }
  return published
    ? { label: 'Published', icon: Check, tone: 'success' }
    : { ...submissionStatusAppearances.draft, tone: 'warning' };
}

/** "58 items in 7 sections" */
export function describeSize(sections: readonly ChecklistSection[]): string {
  return `${formatCount(countChecklistItems(sections), 'item')} in ${formatCount(sections.length, 'section')}`;
}

/** "Required · Reading 1.8 to 3.5 bar" */
export function describeItem({ required, reading }: ChecklistItem): string {
  const requirement = required ? 'Required' : 'Optional';
  if (!reading) {
    return requirement;
  }
  const limits = formatLimits(reading) ?? (reading.unit && 'in');
  return `${requirement} · Reading ${limits} ${reading.unit}`.trim();
}
