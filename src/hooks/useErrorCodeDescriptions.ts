import { useMemo } from 'react';

import type { ErrorCode } from '../api/generated';
import { useCachedRecord } from './useRecords';
import { useErrorCodeDefinitions } from './useReferenceData';

/** Returns the catalogue of the turbine's model, because a code's meaning depends on the model. */
export function useErrorCodeDescriptions(turbineId?: string): ReadonlyMap<ErrorCode, string> {
  const definitions = useErrorCodeDefinitions();
  const model = useCachedRecord('turbine', turbineId)?.model.toLowerCase();

  return useMemo(
    () =>
      new Map(
        definitions
          .filter(definition => definition.model.toLowerCase() === model)
          .map(definition => [definition.code, definition.description]),
      ),
    [definitions, model],
  );
}
