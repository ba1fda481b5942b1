import { act, screen } from '@testing-library/react-native';
import type { AssistantMessage } from '../../api/generated';
import { createId } from '../../domain/createId';
import { summarizeReport } from '../../domain/historyItems';
import { getSiteTime, MINUTE_MS, toInstant } from '../../domain/siteTime';
import { assistantScreens } from '../../navigation/groups/assistant';
import {
  createTestReport,
  createTestSite,
  TEST_TURBINE_ID,
  TEST_USER_ID,
} from '../../testing/factories';
import {
  FakeApiServer,
  waitForAbort,
  type FakeRequest,
  type Responder,
} from '../../testing/FakeApiServer';
import { renderRoute } from '../../testing/renderRoute';
import { enterText, pressControl } from '../../testing/userActions';

const ASK_ROUTE = 'POST /assistant/ask';

function createMessage(overrides: Partial<AssistantMessage> = {}): AssistantMessage {
  return {
    id: createId(),
    user_id: TEST_USER_ID,
    role: 'assistant',
    text: 'Two reports\n\nThe fixes:\n• Replaced the fuse',
    cited_ids: [],
    citations: [],
    disclaimer: 'Check the manual.',
    at: '2027-01-12T08:00:00Z',
    ...overrides,
  };
}

function createPage(question: string, answer: AssistantMessage, nextCursor: string | null = null) {
  return {
    items: [answer, createMessage({ role: 'user', text: question })],
    next_cursor: nextCursor,
  };
}

function createCitations(count: number) {
  return Array.from({ length: count }, (_, index) =>
    summarizeReport(
      createTestReport({ reference_number: `RPT-${index + 1}`, error_codes: ['E-311'] }),
    ),
  );
}

function renderAssistant(listMessages: Responder = () => ({ items: [], next_cursor: null })) {
  const server = new FakeApiServer();
  server.respond('GET /assistant/messages', listMessages);
  server.respond(ASK_ROUTE, () => createMessage());
  return renderRoute(
    assistantScreens,
    { name: 'Assistant', params: { turbineId: TEST_TURBINE_ID } },
    { server },
  );
}

async function askQuestion(question: string) {
  await enterText('Question', question);
  await pressControl('Send question');
}

const listAskedBodies = (server: FakeApiServer) =>
  server.listRequests(ASK_ROUTE).map(request => request.body);

describe('AssistantScreen', () => {
  it('shows the answer with the notice', async () => {
    await renderAssistant();

    await askQuestion('What fixed it?');

    expect(await screen.findByRole('heading', { name: 'Two reports' })).toBeOnTheScreen();
    expect(screen.getByText('Replaced the fuse')).toBeOnTheScreen();
    expect(screen.getByText('Check the manual.')).toBeOnTheScreen();
  });

  it('shows an answer once after the conversation has reloaded', async () => {
    const answer = createMessage();
    const { server } = await renderAssistant();
    server.respond(ASK_ROUTE, answer);
    server.respond('GET /assistant/messages', createPage('As stored', answer));

    await askQuestion('As typed');

    await screen.findByText('As stored');
    expect(screen.getAllByText('Two reports')).toHaveLength(1);
  });

  it('suggests a question about the cited code, for the selected turbine', async () => {
    const { server } = await renderAssistant(() =>
      createPage('Faults?', createMessage({ citations: createCitations(1) })),
    );

    await pressControl('What fixed E-311 elsewhere?');

    expect(listAskedBodies(server)).toEqual([
      { question: 'What fixed E-311 elsewhere?', turbine_id: TEST_TURBINE_ID },
    ]);
  });

  it('keeps the typed text when the scope changes to all turbines', async () => {
    const { server } = await renderAssistant();
    await enterText('Question', 'Yaw faults');

    await pressControl(/^Turbine:/);
    await pressControl('All turbines', 'radio');
    await screen.findByText('Ask about your turbines');
    await pressControl('Send question');

    expect(listAskedBodies(server)).toEqual([{ question: 'Yaw faults' }]);
  });

  it('reveals the citations beyond the first three', async () => {
    await renderAssistant(() =>
      createPage('Faults?', createMessage({ citations: createCitations(5) })),
    );

    await pressControl('2 more records');

    expect(screen.getAllByRole('button', { name: /^RPT-/ })).toHaveLength(5);
  });

  it('loads earlier questions above the later ones', async () => {
    await renderAssistant(({ params }: FakeRequest) =>
      params.cursor
        ? createPage('First question', createMessage())
        : createPage('Second question', createMessage(), 'next'),
    );

    await pressControl('Show earlier questions');

    await screen.findByText('First question');
    expect(screen.getAllByText(/ question$/)[1]).toHaveTextContent('Second question');
  });

  it('sends a failed question again', async () => {
    const { server } = await renderAssistant();
    server.refuse(ASK_ROUTE, { status: 503, code: 'assistant_unavailable' });
    await askQuestion('What fixed it?');
    await screen.findByText('The assistant is busy or unavailable.');
    server.respond(ASK_ROUTE, createMessage());

    await pressControl('Try again');

    expect(await screen.findByText('Two reports')).toBeOnTheScreen();
    expect(listAskedBodies(server)[1]).toMatchObject({ question: 'What fixed it?' });
  });

  it('offers a retry after a timeout', async () => {
    const { server, services } = await renderAssistant();
    server.respond(ASK_ROUTE, waitForAbort);
    await askQuestion('What fixed it?');

    await act(async () => services.clock.advanceBy(2 * MINUTE_MS));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('offers a retry only from the minute at which the limit lifts', async () => {
    const { server, services } = await renderAssistant();
    const liftTimeMs = (Math.floor(services.clock.now() / MINUTE_MS) + 1) * MINUTE_MS;
    server.refuse(ASK_ROUTE, { status: 429, retry_at: toInstant(liftTimeMs - 30_000) });
    await askQuestion('What fixed it?');
    await screen.findByText(
      new RegExp(`again at ${getSiteTime(liftTimeMs, createTestSite().timezone)}`),
    );
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();

    await act(async () => services.clock.advanceBy(MINUTE_MS));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('sends nothing for a blank question', async () => {
    const { server } = await renderAssistant();

    await askQuestion('  ');

    expect(listAskedBodies(server)).toEqual([]);
  });

  it('disables the input offline and keeps the conversation', async () => {
    const { services } = await renderAssistant(() => createPage('Faults?', createMessage()));
    await screen.findByText('Faults?');

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText('Assistant needs a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toBeDisabled();
    expect(screen.getByText('Two reports')).toBeOnTheScreen();
  });
});
