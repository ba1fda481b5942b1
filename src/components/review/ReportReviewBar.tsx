import { useState } from 'react';

import { MAX_REPORT_REVISION } from '../../domain/reportValidation';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { usePerson } from '../../hooks/useReferenceData';
import type { LocalReport } from '../../redux/records/types';
import { AutosavedReasonSheet } from '../AutosavedReasonSheet';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { useToast } from '../ui/useToast';
import { MarkReviewedButton } from './MarkReviewedButton';

const MAX_NOTE_LENGTH = 1000;
const NOTE_SUGGESTIONS = ['Add the parts used', 'Add a photo', 'Check the times'];

interface Props {
  /** A submitted report. */
  report: LocalReport;
  /** Given when the supervisor can amend the report, which replaces asking for changes. */
  onAmend?: () => void;
}

export function ReportReviewBar({ report, onAmend }: Props) {
  const { id, revision, review } = report;
  const showToast = useToast();
  const authorName = usePerson(report.author_id)?.display_name ?? 'The author';
  const { reviewReport } = useFieldCommands();
  const [isAsking, setIsAsking] = useState(false);

  async function requestChanges(note: string) {
    await reviewReport(id, { decision: 'changes_requested', revision, note });
    showToast('Request saved');
  }

  return (
    <>
      <ActionBar>
        {onAmend ? (
          <Button variant="secondary" label="Amend report" onPress={onAmend} />
        ) : (
          <Button
            variant="secondary"
            label="Ask for changes"
            disabled={revision >= MAX_REPORT_REVISION}
            onPress={() => setIsAsking(true)}
          />
        )}
        {review?.decision !== 'reviewed' && (
          <MarkReviewedButton
            subject={report.reference_number ?? 'Report'}
            onReview={() => reviewReport(id, { decision: 'reviewed', revision })}
          />
        )}
      </ActionBar>
      <AutosavedReasonSheet
        autosaveKey={`reviewNote/${id}`}
        visible={isAsking}
        title="Ask for changes"
        message={`${authorName} is notified. The report returns to your queue when it’s amended.`}
        label="What needs changing?"
        suggestions={NOTE_SUGGESTIONS}
        requiredMessage="Say what needs changing"
        maxLength={MAX_NOTE_LENGTH}
        confirmLabel="Send request"
        onSubmit={requestChanges}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
