import { useState } from 'react';

import type { TaskStatus } from '../../../api/generated';
import { Chip } from '../../../components/ui/Chip';
import { MultiOptionSheet } from '../../../components/ui/MultiOptionSheet';
import { listAppearanceOptions, taskStatusAppearances } from '../../../theme/appearances';

interface Props {
  values: TaskStatus[];
  onChange: (values: TaskStatus[]) => void;
}

const STATUS_OPTIONS = listAppearanceOptions(taskStatusAppearances);

export function StatusFilterChip({ values, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const labels = values.map(status => taskStatusAppearances[status].label);

  return (
    <>
      <Chip
        dropdown
        label={labels.length > 1 ? `${labels[0]} +${labels.length - 1}` : (labels[0] ?? 'Status')}
        accessibilityLabel={`Status: ${labels.join(', ') || 'any'}`}
        selected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      <MultiOptionSheet
        visible={isOpen}
        title="Status"
        options={STATUS_OPTIONS}
        values={values}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
