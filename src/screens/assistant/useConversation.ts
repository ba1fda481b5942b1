import { useState } from 'react';
import { toApiError, type ApiError } from '../../api/apiError';
import { useAssistantMessagePagesInfiniteQuery } from '../../api/assistantMessagePages';
import { useAskAssistantMutation } from '../../api/generated';
import { pairMessages, type Exchange } from './conversation';

/** A question that is waiting for its answer, or that has failed with `error`. */
export interface OpenQuestion {
  question: string;
  error?: ApiError;
}

/** The stored conversation about one turbine, or about none. `turbineId` must not change. */
export function useConversation(turbineId: string | undefined) {
  const query = useAssistantMessagePagesInfiniteQuery({ turbineId });
  const [askAssistant] = useAskAssistantMutation();
  const [newExchanges, setNewExchanges] = useState<Exchange[]>([]);
  const [openQuestion, setOpenQuestion] = useState<OpenQuestion>();

  async function askQuestion(question: string) {
    setOpenQuestion({ question });
    try {
      const answer = await askAssistant({
        assistantQuestion: { question, turbine_id: turbineId },
      }).unwrap();
      setNewExchanges(exchanges => [...exchanges, { question, answer }]);
      setOpenQuestion(undefined);
    } catch (error) {
      setOpenQuestion({ question, error: toApiError(error) });
    }
  }

  // A new answer shows at once, and stays if reloading the conversation fails.
  const storedExchanges = pairMessages(query.data?.pages.flatMap(page => page.items) ?? []);
  const storedIds = new Set(storedExchanges.map(({ answer }) => answer.id));
  const lastStoredIndex = newExchanges
    .map(({ answer }) => storedIds.has(answer.id))
    .lastIndexOf(true);
  const exchanges = [...storedExchanges, ...newExchanges.slice(lastStoredIndex + 1)];

  return { query, exchanges, openQuestion, askQuestion };
}

export type ConversationState = ReturnType<typeof useConversation>;
