import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import type { ImportResult } from '../../../api/generated';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { LabelledAction } from '../../../components/ui/TextLink';
import { formatCount } from '../../../domain/formatCount';
import { summarizeImport } from '../importMessages';
import { OutcomeListPage } from './OutcomeListPage';

interface Props {
  header: ReactNode;
  /** The result of the finished import. */
  result: ImportResult;
  action: LabelledAction;
}

export function SummaryStep({ header, result, action }: Props) {
  return (
    <OutcomeListPage
      result={result}
      outcome="reject"
      header={header}
      footer={
        <ActionBar>
          <Button {...action} />
        </ActionBar>
      }
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="Import finished"
        message={summarizeImport(result)}
      />
      {result.rejected_count > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(result.rejected_count, 'row')} left out`}
          message="Correct the file and import it again. Nothing is added twice."
        />
      )}
    </OutcomeListPage>
  );
}
