import type { ChecklistSection } from '../../../api/generated';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { FailedCountBadge } from '../components/FailedCountBadge';
import { useRunValue, type RunProps } from './useRunValue';

interface Props extends RunProps {
  section: ChecklistSection;
}

export function SectionProgress({ store, section }: Props) {
  const answeredCount = useRunValue(store, () => store.countAnswered(section.items));
  const failedCount = useRunValue(store, () => store.countResults(section.items).fail);
  return (
    <SectionHeading title={section.title} count={`${answeredCount} of ${section.items.length}`}>
      <FailedCountBadge count={failedCount} />
    </SectionHeading>
  );
}
