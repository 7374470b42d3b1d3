import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildColleague } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { chatModule, getChat } from '@/entities/chat';
import { AddMembersScreen, GroupDetailsScreen, RenameGroupScreen } from '..';

let services, team;

beforeEach(() => {
  services = createFakeServices();
  team = new FakeChatServer(services).addConversation();
});

function renderGroupScreen(Component) {
  return renderScreen(Component, {
    services,
    params: { conversationId: 'team' },
    modules: [chatModule],
    otherRoutes: ['Colleague'],
  });
}

it('lets the owner remove a member after a confirmation', async () => {
  services.api.on('DELETE /conversations/team/members/omar', null);
  await renderGroupScreen(GroupDetailsScreen);
  await pressButton(/^Omar/);
  await pressButton('Remove from group');

  await pressButton('Remove');

  expect(services.api.getRequests('DELETE /conversations/team/members/omar')).toHaveLength(1);
});

it("opens a member's profile for anyone but the owner", async () => {
  team.overrides.ownerId = 'omar';
  await renderGroupScreen(GroupDetailsScreen);

  await pressButton(/^Omar/);

  expect(getCurrentRoute()).toEqual({ name: 'Colleague', params: { userId: 'omar' } });
});

it('erases the group and returns home on leaving', async () => {
  services.api.on('DELETE /conversations/team/members/sara', null);
  const { account } = await renderGroupScreen(GroupDetailsScreen);
  await pressButton('Leave group');

  await pressButton('Leave');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(getChat(account).store.listConversations()).toEqual([]);
});

it('says so when the user is removed while it is open', async () => {
  await renderGroupScreen(GroupDetailsScreen);
  await screen.findByText('Owner');

  await act(async () => services.socketServer.emit({ type: 'conversation.removed', conversationId: 'team' }));

  expect(screen.getByText("You're no longer in this group")).toBeOnTheScreen();
});

it('keeps the typed name when renaming fails', async () => {
  await renderGroupScreen(RenameGroupScreen);
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Release');

  await pressButton('Save');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Release');
});

it('offers only colleagues who are not members yet', async () => {
  services.api.on('GET /users', {
    items: [buildColleague('omar'), buildColleague('majed')],
    nextCursor: null,
  });

  await renderGroupScreen(AddMembersScreen);

  await screen.findByText('Majed');
  await waitFor(() => expect(screen.queryByText('Omar')).toBeNull());
});
