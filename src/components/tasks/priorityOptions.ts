import { listAppearanceOptions, taskPriorityAppearances } from '../../theme/appearances';

/** The options have no icons, so that all four fit one row. */
export const PRIORITY_OPTIONS = listAppearanceOptions(taskPriorityAppearances).map(
  ({ value, label, tone }) => ({
    value,
    label,
    tone: tone === 'neutral' ? undefined : tone,
  }),
);
