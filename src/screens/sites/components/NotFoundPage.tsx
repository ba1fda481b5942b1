import { BarHeader } from '../../../components/ui/BarHeader';
import { NotFoundState } from '../../../components/ui/NotFoundState';
import { ScrollPage } from '../../../components/ui/ScrollPage';

interface Props {
  subject: 'Site' | 'Crew';
}

export function NotFoundPage({ subject }: Props) {
  return (
    <ScrollPage header={<BarHeader title={subject} />}>
      <NotFoundState subject={subject} />
    </ScrollPage>
  );
}
