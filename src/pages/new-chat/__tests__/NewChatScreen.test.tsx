import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildColleague } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { chatModule } from '@/entities/chat';
import { NewChatScreen } from '../NewChatScreen';

const CREATE_ROUTE = 'POST /conversations';

// With real timers, a toast would animate outside `act`.
jest.useFakeTimers();

let services, server;

beforeEach(() => {
  services = createFakeServices();
  server = new FakeChatServer(services);
  services.api
    .on('GET /users', { items: [buildColleague('omar'), buildColleague('layla')], nextCursor: null })
    .on(CREATE_ROUTE, () => server.addConversation('created').getSnapshot());
});

async function selectColleagues(...names) {
  await renderScreen(NewChatScreen, { services, modules: [chatModule], otherRoutes: ['Conversation'] });
  for (const name of names) {
    fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(name) }));
  }
}

async function createGroup(title) {
  await selectColleagues('Omar', 'Layla');
  fireEvent.changeText(screen.getByLabelText('Group name'), title);
  await pressButton('Create group');
}

function waitForConversation(conversationId) {
  return waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Conversation', params: { conversationId } }),
  );
}

const listCreations = () => services.api.getRequests(CREATE_ROUTE).map(({ body }) => body);

it('creates a direct chat with one colleague', async () => {
  await selectColleagues('Omar');

  await pressButton('Start chat');

  await waitForConversation('created');
  expect(listCreations()).toEqual([{ type: 'direct', memberIds: ['omar'] }]);
});

it('opens an existing direct chat without a request', async () => {
  server.addConversation('existing', { type: 'direct', peer: buildColleague('omar') });
  await selectColleagues('Omar');

  await pressButton('Start chat');

  await waitForConversation('existing');
  expect(listCreations()).toEqual([]);
});

it('creates a titled group with several colleagues', async () => {
  await createGroup('Release');

  await waitForConversation('created');
  expect(listCreations()).toEqual([{ type: 'group', memberIds: ['omar', 'layla'], title: 'Release' }]);
});

it('requires a title for a group', async () => {
  await createGroup('  ');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(listCreations()).toEqual([]);
});

it('keeps the title when the server refuses the group', async () => {
  services.api.refuse(CREATE_ROUTE, 422, 'group_too_large');

  await createGroup('Release');

  await screen.findByText('A group can have at most 1,000 members.');
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Release');
});
