import { useState } from 'react';

import { useHasPendingUploads } from '../../hooks/useHasPendingUploads';
import { useCachedRecord } from '../../hooks/useRecords';
import type { LocalInspection, LocalReport } from '../../redux/records/types';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useToast } from '../ui/useToast';
import { ExportIconButton } from './ExportIconButton';
import { NOT_SYNCED_MESSAGE, useShareExport } from './useShareExport';

const COLLECTION_PATHS = { report: '/reports', inspection: '/inspections' };

interface Props {
  type: keyof typeof COLLECTION_PATHS;
  record: LocalReport | LocalInspection;
}

/** The header button of a report or inspection. It renders nothing for a draft. */
export function SharePdfButton({ type, record }: Props) {
  const showToast = useToast();
  const { isDownloading, shareExport } = useShareExport();
  const turbine = useCachedRecord('turbine', record.turbine_id);
  const hasPendingUploads = useHasPendingUploads(record.id);
  const [isConfirming, setIsConfirming] = useState(false);

  if (record.status !== 'submitted') {
    return null;
  }

  function sharePdf() {
    return shareExport({
      url: `${COLLECTION_PATHS[type]}/${record.id}/pdf`,
      name: [record.reference_number, turbine?.tag].filter(Boolean).join(' '),
      format: 'pdf',
    });
  }

  function requestShare() {
    if (!record.reference_number) {
      showToast(NOT_SYNCED_MESSAGE, { tone: 'warning' });
    } else if (record.syncState || hasPendingUploads) {
      setIsConfirming(true);
    } else {
      void sharePdf();
    }
  }

  return (
    <>
      <ExportIconButton label="Share PDF" isDownloading={isDownloading} onPress={requestShare} />
      <ConfirmSheet
        visible={isConfirming}
        title="Share before it has synced?"
        message="Changes or attachments are still on this phone, and will be missing from the PDF."
        confirmLabel="Share without them"
        onConfirm={sharePdf}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
