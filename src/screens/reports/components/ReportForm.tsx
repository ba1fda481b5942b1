import { memo } from 'react';

import { AttachmentField } from '../../../components/attachments/AttachmentField';
import { AutosaveFailureGuard } from '../../../components/AutosaveFailureGuard';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FormTextField } from '../../../components/ui/FormTextField';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useCachedRecord } from '../../../hooks/useRecords';
import { EDITOR_LABELS } from '../editorLabels';
import { getAttachmentOwner } from '../getAttachmentOwner';
import { useReportForm } from '../useReportForm';
import type { ReportSource } from '../useReportSource';
import { DiscardReportButton } from './DiscardReportButton';
import { EnteredCodeFixes } from './EnteredCodeFixes';
import { ReportEditorHeader } from './ReportEditorHeader';
import { ReportEditorNotices } from './ReportEditorNotices';
import { ReportFaultFields } from './ReportFaultFields';

interface Props {
  source: ReportSource;
}

/** Memoized because its parent observes the autosaves, which change with every keystroke. */
export const ReportForm = memo(function ReportForm({ source }: Props) {
  const { mode, report } = source;
  const task = useCachedRecord('task', source.taskId);
  const { form, autosave, saveAs } = useReportForm(source);
  const { control } = form;
  const { isSubmitting, submitCount } = form.formState;
  const isSubmitted = report?.status === 'submitted';
  // Task detail has already shown a task's past fixes, so there they give way to the text fields.
  const pastFixes = <EnteredCodeFixes control={control} reportId={source.reportId} />;

  return (
    <ScrollPage
      submitCount={submitCount}
      header={
        <ReportEditorHeader source={source} control={control}>
          {(autosave.hasInput || mode === 'draft') && (
            <DiscardReportButton source={source} clearAutosave={autosave.clear} />
          )}
        </ReportEditorHeader>
      }
      footer={
        <ActionBar>
          {!isSubmitted && (
            <Button
              variant="secondary"
              label="Save draft"
              disabled={isSubmitting}
              onPress={() => saveAs('draft')}
            />
          )}
          <Button
            label={EDITOR_LABELS[mode].submit}
            loading={isSubmitting}
            onPress={() => saveAs('submitted')}
          />
        </ActionBar>
      }
    >
      {autosave.error && !isSubmitting && <AutosaveFailureGuard />}
      <ReportEditorNotices source={source} />
      <ReportFaultFields
        control={control}
        siteId={report?.site_id ?? task?.site_id}
        taskTurbineId={task?.turbine_id}
      />
      {!source.taskId && pastFixes}
      <Card>
        <FormTextField
          multiline
          control={control}
          name="problem"
          label="Problem"
          placeholder="What did you find?"
          minLineCount={2}
        />
        <FormTextField
          multiline
          control={control}
          name="solution"
          label="Solution applied"
          placeholder="What fixed it?"
        />
        <FormTextField
          multiline
          optional
          control={control}
          name="parts"
          label="Parts used"
          minLineCount={2}
        />
      </Card>
      {source.taskId && pastFixes}
      <Card>
        <AttachmentField
          owner={getAttachmentOwner(source.reportId)}
          canRemoveUploaded={!isSubmitted}
          label="Attachments"
        />
      </Card>
    </ScrollPage>
  );
});
