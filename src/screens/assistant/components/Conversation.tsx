import { Keyboard } from 'react-native';
import type { Turbine } from '../../../api/generated';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { listSuggestedQuestions } from '../conversation';
import { useConversation } from '../useConversation';
import { AnswerCard } from './AnswerCard';
import { AnswerFailure } from './AnswerFailure';
import { AnswerSkeleton } from './AnswerSkeleton';
import { ConversationStart } from './ConversationStart';
import { ExchangeList, type ExchangeRow } from './ExchangeList';
import { QuestionInput } from './QuestionInput';

interface Props {
  /** Absent for the conversation about all turbines. */
  turbine?: Turbine;
  /** The input's text, which outlives a change of turbine. */
  text: string;
  onChangeText: (text: string) => void;
}

export function Conversation({ turbine, text, onChangeText }: Props) {
  const { query, exchanges, openQuestion, askQuestion } = useConversation(turbine?.id);
  const timezone = useSiteTimezone(turbine?.site_id);

  function sendQuestion(question: string) {
    Keyboard.dismiss();
    void askQuestion(question);
  }

  const rows: ExchangeRow[] = exchanges.map(({ question, answer }) => ({
    key: answer.id,
    question,
    response: <AnswerCard answer={answer} />,
  }));
  if (openQuestion) {
    const { question, error } = openQuestion;
    const response = error ? (
      <AnswerFailure error={error} timezone={timezone} onRetry={() => sendQuestion(question)} />
    ) : (
      <AnswerSkeleton caption="Searching the records…" />
    );
    rows.push({ key: error ? 'failed' : 'waiting', question, response });
  }

  return (
    <>
      <ExchangeList
        rows={rows}
        header={
          <ConversationStart query={query} isEmpty={rows.length === 0} turbineTag={turbine?.tag} />
        }
      />
      <QuestionInput
        text={text}
        placeholder={turbine ? `Ask about ${turbine.tag}` : 'Ask about a fault or code'}
        suggestions={listSuggestedQuestions(turbine !== undefined, exchanges.at(-1))}
        isWaiting={openQuestion !== undefined && !openQuestion.error}
        onChangeText={onChangeText}
        onSend={sendQuestion}
      />
    </>
  );
}
