import { fireEvent, screen } from '@testing-library/react-native';
import { buildMessage } from '@test/factories/chat';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { chatModule } from '@/entities/chat';
import { MessageSearchScreen } from '..';

function buildHit(conversationId, sequence, text) {
  const start = text.indexOf('budget');
  return buildMessage(sequence, {
    conversationId,
    text,
    textMatches: [{ start, end: start + 6 }],
    fileNameMatches: [],
  });
}

async function searchWithHits(items, params) {
  const services = createFakeServices();
  const server = new FakeChatServer(services);
  ['team', 'finance'].forEach(id => server.addConversation(id));
  services.api.on('GET /messages/search', { items, nextCursor: null });
  await renderScreen(MessageSearchScreen, {
    services,
    params,
    modules: [chatModule],
    otherRoutes: ['Conversation'],
  });
  fireEvent.changeText(screen.getByPlaceholderText('Words or a file name'), ' budget ');
  return services;
}

it('groups the hits by conversation, newest first', async () => {
  await searchWithHits([
    buildHit('finance', 9, 'New budget'),
    buildHit('team', 5, 'Our budget'),
    buildHit('finance', 2, 'Old budget'),
  ]);

  const texts = await screen.findAllByText(/^(Team|Finance|\w+ budget)$/);

  ['Finance', 'New budget', 'Old budget', 'Team', 'Our budget'].forEach((text, index) =>
    expect(texts[index]).toHaveTextContent(text),
  );
});

it('shows a highlighted match that is deep in a long message', async () => {
  await searchWithHits([buildHit('team', 1, `${'word '.repeat(500)}budget`)]);

  expect(await screen.findByText(`…${'word '.repeat(7)}budget`)).toBeOnTheScreen();
  expect(screen.getByTestId('match')).toHaveTextContent('budget');
});

it('opens the conversation at the tapped message', async () => {
  await searchWithHits([buildHit('team', 5, 'Our budget')]);

  await pressButton(/Our budget/);

  expect(getCurrentRoute()).toEqual({
    name: 'Conversation',
    params: { conversationId: 'team', sequence: 5 },
  });
});

it('searches only the conversation that it was opened from', async () => {
  const { api } = await searchWithHits([], { conversationId: 'team' });

  await screen.findByText('No messages found');

  expect(api.getRequests('GET /messages/search')).toMatchObject([
    { query: { query: 'budget', conversationId: 'team' } },
  ]);
});
