import { useEffect, useState } from 'react';
import { useFieldCommands } from '../../../hooks/useFieldCommands';
import type { InspectionProps } from '../components/InspectionLoader';
import { ChecklistPage } from './ChecklistPage';
import { RunStore } from './RunStore';

/** `inspection` changes with every answer. The page receives only the store, which does not. */
export function EditableInspection({ inspection, template }: InspectionProps) {
  const { saveInspection } = useFieldCommands();
  const [store] = useState(() => new RunStore(inspection, template, saveInspection));
  useEffect(() => store.loadResults(inspection.results), [store, inspection.results]);
  return <ChecklistPage store={store} />;
}
