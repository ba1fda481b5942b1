import { AppText } from '../../../components/ui/AppText';
import { usePerson } from '../../../hooks/useReferenceData';

interface Props {
  userId: string;
}

/** Credits an answer that came with a handover. */
export function AnsweredBy({ userId }: Props) {
  const person = usePerson(userId);
  return (
    <AppText variant="secondary">{`Answered by ${person?.display_name ?? 'a colleague'}`}</AppText>
  );
}
