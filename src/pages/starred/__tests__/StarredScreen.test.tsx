import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { pressButton } from '@test/press';
import { renderScreen } from '@test/render';
import { chatModule } from '@/entities/chat';
import { messageResultsModule } from '@/entities/message-results';
import { navigationRef } from '@/shared/navigation';
import { StarredScreen } from '..';

let services, team, account;

beforeEach(async () => {
  services = createFakeServices();
  team = new FakeChatServer(services).addConversation();
  let items = [team.addMessage({ text: 'Door code 4471' }).message];
  services.api
    .on('GET /messages/starred', () => ({ items, nextCursor: null }))
    .on('DELETE /messages/team-1/star', () => (items = []));
  ({ account } = await renderScreen(StarredScreen, {
    services,
    modules: [chatModule, messageResultsModule],
  }));
  await screen.findByText('Team');
});

function getSavedQueries() {
  return JSON.stringify(account.database.getValue('query-cache') ?? null);
}

it('removes a message that is unstarred', async () => {
  await pressButton('Unstar');

  expect(await screen.findByText('No starred messages')).toBeOnTheScreen();
});

it('keeps a message whose unstarring is refused', async () => {
  services.api.refuse('DELETE /messages/team-1/star', 503, 'service_unavailable');

  await pressButton('Unstar');

  expect(await screen.findByText(/server is unavailable/)).toBeOnTheScreen();
  expect(screen.getByText('Door code 4471')).toBeOnTheScreen();
});

it.each([
  ['it is deleted', () => team.changeMessage(1, { deleted: true, text: null })],
  ['the user is removed from its group', () => ({ type: 'conversation.removed', conversationId: 'team' })],
])('erases the saved copy of a message when %s after the screen closed', async (_cause, buildEvent) => {
  await waitFor(() => expect(getSavedQueries()).toContain('Door code'));
  await act(async () => navigationRef.goBack());

  await act(async () => services.socketServer.emit(buildEvent()));

  await waitFor(() => expect(getSavedQueries()).not.toContain('Door code'));
});
