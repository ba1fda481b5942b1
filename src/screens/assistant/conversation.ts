import type { AssistantMessage } from '../../api/generated';

/** A question with its answer. */
export interface Exchange {
  question: string;
  answer: AssistantMessage;
}

export interface AnswerLine {
  /** The date or name that starts a list item, with its colon. Otherwise empty. */
  label: string;
  text: string;
  isListItem: boolean;
}

const LIST_ITEM_PATTERN = /^• ([^:“]*:(?= ))?(.*)$/;
const WORD_JOINER = '\u2060';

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
  return {
    // Keeps "T-07" on one line. The paragraphs can be copied, so their text stays as it is.
    heading: heading?.replace(/-(?=\d)/g, `-${WORD_JOINER}`),
    paragraphs: blocks.map(block => block.split('\n').map(parseLine)),
  };
}

function parseLine(line: string): AnswerLine {
  const match = LIST_ITEM_PATTERN.exec(line);
  return { label: match?.[1] ?? '', text: match?.[2] ?? line, isListItem: match !== null };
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
