import { waitFor } from '@testing-library/react-native';
import { chatModule, getChat } from '@/entities/chat';
import { notificationModule } from '@/entities/notification';
import { settingsModule, useSettingsStore } from '@/entities/settings';
import { useDeviceStore } from '@/shared/lib';
import { openAccount } from '@test/account';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { messageNotificationModule } from '..';

let services;
let server;
let chat;
let team;
let mutedGroup;

beforeEach(async () => {
  services = createFakeServices();
  server = new FakeChatServer(services);
  team = server.addConversation('team');
  mutedGroup = server.addConversation('muted', { isMuted: true });
  const modules = [chatModule, settingsModule, notificationModule, messageNotificationModule];
  chat = getChat((await openAccount({ services, modules })).account);
  await waitFor(() => expect(chat.sync.status.getState().hasListed).toBe(true));
});

/** The fakes answer within the current task, so everything has settled by the next one. */
async function emitEvent(event) {
  services.socketServer.emit(event);
  await new Promise(resolve => setTimeout(resolve));
}

const listDisplayed = () => [...services.notifications.displayed.values()];

it('shows one notification per conversation, with its newest message', async () => {
  await emitEvent(team.addMessage());
  await emitEvent(team.addMessage({ text: 'Build is ready' }));

  expect(listDisplayed()).toMatchObject([
    {
      title: 'Team',
      body: '\u2068Omar\u2069: Build is ready',
      target: { refType: 'conversation', refId: 'team' },
    },
  ]);
});

it('notifies of the first message of a new conversation', async () => {
  await emitEvent(server.addConversation('launch').addMessage());

  expect(listDisplayed()).toMatchObject([{ title: 'Launch' }]);
});

it('respects a mute', async () => {
  await emitEvent(mutedGroup.addMessage());

  expect(listDisplayed()).toEqual([]);
});

it('lets a mention override a mute', async () => {
  await emitEvent(mutedGroup.addMessage({ mentionUserIds: ['sara'] }));

  expect(listDisplayed()).toHaveLength(1);
});

it('respects the toggle, even for a mention', async () => {
  useSettingsStore.setState({ notifyChat: false });

  await emitEvent(team.addMessage({ mentionUserIds: ['sara'] }));

  expect(listDisplayed()).toEqual([]);
});

it('keeps the open conversation quiet', async () => {
  chat.setOpenConversation('team');

  await emitEvent(team.addMessage());

  expect(listDisplayed()).toEqual([]);
});

it('notifies of the open conversation while the app is in the background', async () => {
  chat.setOpenConversation('team');
  useDeviceStore.setState({ isForeground: false });

  await emitEvent(team.addMessage());

  expect(listDisplayed()).toHaveLength(1);
});

it("ignores the user's own message", async () => {
  await emitEvent(team.addMessage({ senderId: 'sara' }));

  expect(listDisplayed()).toEqual([]);
});

it('asks for the permission after the user has sent a message', async () => {
  services.notifications.isPermitted = false;

  await emitEvent(team.addMessage({ senderId: 'sara' }));

  expect(services.notifications.requestPermission).toHaveBeenCalled();
});

it('removes the notification when another device reads the message', async () => {
  await emitEvent(team.addMessage());

  await emitEvent(team.markRead('sara', 1));

  expect(listDisplayed()).toEqual([]);
});

it('removes the notification when its message is deleted', async () => {
  await emitEvent(team.addMessage());

  await emitEvent(team.changeMessage(1, { deleted: true, text: null }));

  expect(listDisplayed()).toEqual([]);
});
