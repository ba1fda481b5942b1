import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { EmptyState } from './EmptyState';
import { useGoBackAction } from './useGoBackAction';

interface Props {
  /** What is missing, capitalised: "Task". */
  subject: string;
}

export function NotFoundState({ subject }: Props) {
  const goBackAction = useGoBackAction();
  return (
    <EmptyState
      icon={FileQuestionMark}
      tone="neutral"
      title={`${subject} not found`}
      message="It may have been removed, or belong to a site you don’t have access to."
      action={goBackAction}
    />
  );
}
