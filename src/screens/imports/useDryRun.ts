import { useEffect, useState } from 'react';

import type { ImportResult } from '../../api/generated';
import type { ImportChoices } from './importRequest';
import type { SendImport } from './useSendImport';

export interface DryRun {
  /** The latest result for the chosen file. It is outdated while `isLoading` or after an `error`. */
  result?: ImportResult;
  error?: unknown;
  isLoading: boolean;
}

interface SettledDryRun extends Omit<DryRun, 'isLoading'> {
  choices: ImportChoices;
  sendImport: SendImport;
}

/** Repeats the dry run whenever `choices` or the destination changes. */
export function useDryRun(sendImport: SendImport, choices: ImportChoices | undefined): DryRun {
  const [settled, setSettled] = useState<SettledDryRun>();

  useEffect(() => {
    if (!choices) {
      return undefined;
    }
    const controller = new AbortController();
    const storeOutcome = (outcome: Omit<DryRun, 'isLoading'>) => {
      if (!controller.signal.aborted) {
        setSettled(previous => ({
          choices,
          sendImport,
          result: previous?.choices.file === choices.file ? previous.result : undefined,
          ...outcome,
        }));
      }
    };
    sendImport(choices, { isDryRun: true, signal: controller.signal }).then(
      result => storeOutcome({ result }),
      (error: unknown) => storeOutcome({ error }),
    );
    return () => controller.abort();
  }, [sendImport, choices]);

  const isCurrent = settled?.choices === choices && settled?.sendImport === sendImport;
  return {
    result: settled?.choices.file === choices?.file ? settled?.result : undefined,
    error: isCurrent ? settled.error : undefined,
    isLoading: choices !== undefined && !isCurrent,
  };
}
