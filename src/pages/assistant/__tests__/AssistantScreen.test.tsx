import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { G } from 'react-native-svg';
import { chatModule, getChat } from '@/entities/chat';
import { useDeviceStore } from '@/shared/lib';
import { createFakeServices } from '@test/fakes';
import { getCurrentRoute, renderScreen } from '@test/render';
import { AssistantScreen } from '../AssistantScreen';

const CHART = {
  kind: 'bar',
  title: 'Hours per project',
  maxValue: null,
  series: [
    { label: 'Banking', value: 7, valueText: '7:00' },
    { label: 'Portal', value: 2.5, valueText: '2:30' },
  ],
};
const GROUP = {
  id: 'group-1',
  type: 'group',
  title: 'Finance',
  ownerId: null,
  memberIds: [],
  memberCount: 3,
  peer: null,
  version: 0,
  lastSequence: 0,
  lastMessage: null,
  lastMessageAt: '2027-01-10T06:00:00Z',
  readSequence: 0,
  othersDeliveredSequence: 0,
  othersReadSequence: 0,
  unreadCount: 0,
  hasUnreadMention: false,
  isMuted: false,
  isPinned: false,
};

function buildTurn(fields) {
  return {
    id: 'turn-1',
    question: 'My hours',
    summary: 'You logged 9 hours.',
    answerText: 'You logged 9 hours.',
    emphasis: '9 hours',
    lang: 'en',
    intent: 'hours_total',
    quote: null,
    chart: null,
    items: [],
    sources: [],
    choices: [],
    suggestions: [],
    ...fields,
  };
}

async function renderAssistant(turns = [], options = {}) {
  const services = createFakeServices();
  services.api
    .on('GET /assistant/turns', { items: turns, nextCursor: null })
    .on('POST /assistant', ({ body }) =>
      buildTurn({ id: 'new', question: body.question, summary: 'The answer.' }),
    );
  const result = await renderScreen(AssistantScreen, { services, ...options });
  await screen.findByText(turns[0]?.question ?? 'What did I miss?');
  return result;
}

function typeQuestion(question) {
  fireEvent.changeText(screen.getByTestId('assistant-question'), question);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => act(() => useDeviceStore.setState({ isOnline: true })));

describe('asking', () => {
  it('shows the answer and empties the field', async () => {
    await renderAssistant();

    typeQuestion('My tasks');
    pressButton('Ask');

    expect(await screen.findByText('The answer.')).toBeOnTheScreen();
    expect(screen.getByTestId('assistant-question')).toHaveDisplayValue('');
  });

  it('asks a suggested question with one tap', async () => {
    const { services } = await renderAssistant([buildTurn({ suggestions: ['As a pie'] })]);

    pressButton('As a pie');

    await screen.findByText('The answer.');
    expect(services.api.getRequests('POST /assistant')[0].body).toEqual({ question: 'As a pie' });
  });

  it('sends a choice with the turn that it clarifies', async () => {
    const choice = { label: 'Banking', intent: null, projectId: 'project-1', personId: null };
    const { services } = await renderAssistant([buildTurn({ choices: [choice] })]);

    pressButton('Banking');

    await screen.findByText('The answer.');
    expect(services.api.getRequests('POST /assistant')[0].body.clarification).toEqual({
      turnId: 'turn-1',
      choice,
    });
  });

  it('keeps a question of 2,001 characters and refuses to send it', async () => {
    await renderAssistant();

    typeQuestion('a'.repeat(2001));

    expect(screen.getByRole('alert')).toHaveTextContent(/2000 characters. This one has 2001/);
    expect(screen.getByRole('button', { name: 'Ask' })).toBeDisabled();
  });

  it('counts an emoji as one character, as the server does', async () => {
    await renderAssistant();

    typeQuestion('😀'.repeat(2000));

    expect(screen.getByRole('button', { name: 'Ask' })).toBeEnabled();
  });

  it('disables the field and shows a banner when offline', async () => {
    await renderAssistant([buildTurn()]);

    act(() => useDeviceStore.setState({ isOnline: false }));

    expect(screen.getByText('Offline. The assistant needs a connection.')).toBeOnTheScreen();
    expect(screen.getByTestId('assistant-question')).toBeDisabled();
  });

  it('does not call the readings of an unsure turn other readings', async () => {
    const choices = [{ label: 'My open tasks', intent: 'tasks_open' }];

    await renderAssistant([buildTurn({ intent: 'out_of_scope', choices, suggestions: [] })]);

    expect(screen.queryByText('Or did you mean')).toBeNull();
  });

  it('labels the other readings of an answered turn', async () => {
    const choices = [{ label: 'My open tasks', intent: 'tasks_open' }];

    await renderAssistant([buildTurn({ choices, suggestions: ['And last month?'] })]);

    expect(screen.getByText('Or did you mean')).toBeOnTheScreen();
  });

  it('waits 30 seconds for an answer', async () => {
    await renderAssistant();
    const adapter = jest.spyOn(axios.defaults, 'adapter');

    pressButton('What did I miss?');

    await screen.findByText('The answer.');
    expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ method: 'post', timeout: 30_000 }));
  });

  it('retries a question that timed out', async () => {
    const { services } = await renderAssistant();
    services.api.on('POST /assistant', () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')));
    pressButton('What did I miss?');
    await screen.findByText('No answer after 30 seconds.');
    services.api.on('POST /assistant', ({ body }) => buildTurn({ summary: `Answer to ${body.question}` }));

    pressButton('Retry');

    expect(await screen.findByText('Answer to What did I miss?')).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('reveals earlier turns on request', async () => {
    await renderAssistant(
      Array.from({ length: 11 }, (_, index) => buildTurn({ id: `${index}`, question: `Question ${index}` })),
    );
    expect(screen.queryByText('Question 10')).toBeNull();

    pressButton('Show earlier questions');

    expect(screen.getByText('Question 10')).toBeOnTheScreen();
  });

  it('is cleared after a confirmation', async () => {
    const { services } = await renderAssistant([buildTurn()]);
    services.api.on('DELETE /assistant/turns', null);

    pressButton('Clear history');
    fireEvent.press(await screen.findByRole('button', { name: 'Clear' }));

    await waitFor(() => expect(screen.queryByText('My hours')).toBeNull());
  });
});

it.each([
  [{ type: 'document', page: 2 }, 'Document', { documentId: 'item', pageNumber: 2 }],
  [
    { type: 'message', conversationId: 'chat', sequence: 7 },
    'Conversation',
    { conversationId: 'chat', sequence: 7 },
  ],
  [{ type: 'task' }, 'Task', { taskId: 'item' }],
  [{ type: 'person' }, 'Colleague', { userId: 'item' }],
  [{ type: 'week' }, 'Home', { screen: 'Projects', params: { segment: 'timesheet', date: 'item' } }],
])('opens the source %j', async (source, name, params) => {
  const sources = [{ id: 'item', title: 'Cited item', ...source }];
  await renderAssistant([buildTurn({ sources })], {
    otherRoutes: ['Document', 'Conversation', 'Task', 'Colleague'],
  });

  pressButton(/Cited item/);

  expect(getCurrentRoute()).toEqual({ name, params });
});

describe('charts', () => {
  it.each([
    ['bar', 'Bar chart'],
    ['line', 'Line chart'],
    ['pie', 'Pie chart'],
  ])('gives a %s chart a text alternative with every value', async (kind, kindName) => {
    await renderAssistant([buildTurn({ chart: { ...CHART, kind } })]);

    expect(
      screen.getByRole('img', { name: `${kindName}. Hours per project. Banking: 7:00. Portal: 2:30` }),
    ).toBeOnTheScreen();
  });

  it.each(['bar', 'line', 'pie'])('mirrors a %s chart only in an Arabic answer', async kind => {
    const chart = { ...CHART, kind };
    await renderAssistant([
      buildTurn({ chart, id: 'arabic', question: 'ساعاتي', lang: 'ar' }),
      buildTurn({ chart }),
    ]);

    const mirrorings = screen
      .getAllByRole('img')
      .map(figure => figure.findAllByType(G).some(({ props }) => props.transform?.startsWith('matrix(-1')));

    expect(mirrorings).toEqual([false, true]);
  });

  it('queues the picture with its title for the chosen chat', async () => {
    const { account } = await renderAssistant([buildTurn({ chart: CHART })], { modules: [chatModule] });
    await act(async () => getChat(account).sync.receiveSnapshot(GROUP));

    pressButton('Send to chat');
    fireEvent.press(await screen.findByText('Finance'));

    await waitFor(() =>
      expect(getChat(account).outbox.store.listItems()).toMatchObject([
        {
          conversationId: GROUP.id,
          kind: 'chart',
          text: CHART.title,
          upload: { kind: 'image', file: { mime: 'image/png' } },
        },
      ]),
    );
  });

  it('reports a failed capture', async () => {
    const { services } = await renderAssistant([buildTurn({ chart: CHART })]);
    services.viewCapture.capturePng.mockRejectedValue(new Error('No window'));

    pressButton('Send to chat');

    expect(await screen.findByText("Couldn't capture the chart. Try again.")).toBeOnTheScreen();
  });
});
