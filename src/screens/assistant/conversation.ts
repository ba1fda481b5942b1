import type { AssistantMessage } from '../../api/generated';

/** A question with its answer. */
export interface Exchange {
  question: string;
  answer: AssistantMessage;
}

export interface AnswerLine {
  text: string;
  isListItem: boolean;
}

const LIST_MARKER = '• ';

/** Takes messages newest first, as the server lists them, and returns exchanges oldest first. */
export function pairMessages(messages: AssistantMessage[]): Exchange[] {
  return messages
    .flatMap((answer, index) => {
      const question = messages[index + 1];
      return answer.role === 'assistant' && question ? [{ question: question.text, answer }] : [];
    })
    .reverse();
}

/** An answer is a heading and paragraphs, separated by blank lines. One paragraph has no heading. */
export function parseAnswer(text: string): { heading?: string; paragraphs: AnswerLine[][] } {
  const blocks = text.trim().split(/\n\s*\n/);
  const heading = blocks.length > 1 ? blocks.shift() : undefined;
  const paragraphs = blocks.map(block =>
    block.split('\n').map(line => {
      const isListItem = line.startsWith(LIST_MARKER);
      return { text: isListItem ? line.slice(LIST_MARKER.length) : line, isListItem };
    }),
  );
  return { heading, paragraphs };
}

/** Offers the questions that follow from the latest exchange, without repeating it. */
export function listSuggestedQuestions(hasTurbine: boolean, latestExchange?: Exchange): string[] {
  const errorCode = latestExchange?.answer.citations[0]?.error_codes[0];
  const questions = hasTurbine
    ? [
        errorCode && `What fixed ${errorCode} elsewhere?`,
        'What keeps failing here?',
        'Open findings',
        'When was it last inspected?',
      ]
    : [
        errorCode && `What fixed ${errorCode}?`,
        'Top faults on all turbines',
        'Open findings on all turbines',
        'Which turbines fail most?',
      ];
  return questions.flatMap(question =>
    question && question !== latestExchange?.question ? [question] : [],
  );
}
