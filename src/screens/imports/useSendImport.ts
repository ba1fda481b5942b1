import { useCallback } from 'react';

import { parseJsonObject } from '../../api/apiError';
import { createTransfer } from '../../api/createTransfer';
import type { ImportResult } from '../../api/generated';
import { useRuntime } from '../../hooks/useRuntime';
import { useServices } from '../../services/ServicesContext';
import type { ImportChoices, ImportDestination } from './importRequest';

export type SendImport = (
  choices: ImportChoices,
  options: { isDryRun: boolean; signal?: AbortSignal },
) => Promise<ImportResult>;

/** The server keeps nothing between a dry run and the import, so each request sends the file. */
export function useSendImport(path: string, { field, value }: ImportDestination): SendImport {
  const runtime = useRuntime();
  const { fileTransfer } = useServices();

  return useCallback(
    async ({ file, columnMapping, windFarm }, { isDryRun, signal }) => {
      const transfer = createTransfer(runtime, path);
      const fields = {
        [field]: value,
        dry_run: String(isDryRun),
        ...(columnMapping && { column_mapping: JSON.stringify(columnMapping) }),
        ...(windFarm && { wind_farm: windFarm }),
      };
      const response = await fileTransfer
        .uploadFile({ ...transfer.request, fields, file, signal })
        .catch(transfer.throwNetworkError);
      const body = parseJsonObject(response.body);
      return body?.created_count === undefined
        ? transfer.throwResponseError(response)
        : (body as ImportResult);
    },
    [runtime, fileTransfer, path, field, value],
  );
}
