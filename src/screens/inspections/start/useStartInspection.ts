import { useState } from 'react';
import { describeError } from '../../../api/errorMessages';
import type { InspectionCreate } from '../../../api/generated';
import { createId } from '../../../domain/createId';
import { toInstant } from '../../../domain/siteTime';
import { useGetNow } from '../../../hooks/useClock';
import { useFieldCommands } from '../../../hooks/useFieldCommands';

type InspectionSubject = Pick<InspectionCreate, 'turbine_id' | 'task_id' | 'template_version_id'>;

/** Stores an empty draft and passes its ID to `onStarted`. A double tap starts only one. */
export function useStartInspection(onStarted: (inspectionId: string) => void) {
  const { saveInspection } = useFieldCommands();
  const getNow = useGetNow();
  const [id] = useState(createId);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function startInspection(subject: InspectionSubject) {
    try {
      await saveInspection({
        ...subject,
        id,
        started_at: toInstant(getNow()),
        status: 'draft',
        results: [],
      });
      onStarted(id);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return { startInspection, errorMessage };
}
