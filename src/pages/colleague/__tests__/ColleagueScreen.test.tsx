import { screen, waitFor } from '@testing-library/react-native';
import { buildColleague } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { chatModule } from '@/entities/chat';
import { ColleagueScreen } from '..';

async function renderProfile(colleague) {
  const services = createFakeServices();
  const server = new FakeChatServer(services);
  server.addConversation('team');
  server.addConversation('direct', { type: 'direct', peer: buildColleague('omar') });
  services.api.on(`GET /users/${colleague.id}`, colleague);
  await renderScreen(ColleagueScreen, {
    services,
    params: { userId: colleague.id },
    modules: [chatModule],
    otherRoutes: ['Conversation'],
  });
  await screen.findByText(colleague.email);
}

it('opens an existing direct chat without a request', async () => {
  await renderProfile(buildColleague('omar'));
  await screen.findByText('Team');

  await pressButton('Message');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Conversation', params: { conversationId: 'direct' } }),
  );
});

it.each([
  ['the user', buildColleague('sara')],
  ['a disabled account', buildColleague('yousef', { isDisabled: true })],
])('offers no message to %s', async (_description, colleague) => {
  await renderProfile(colleague);

  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});
