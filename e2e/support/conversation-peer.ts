import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { API_URL } from './environment';
import { PASSWORD } from './fixtures';

async function requestFrame(socket, frame, replyType) {
  socket.send(JSON.stringify(frame));
  await new Promise(resolve =>
    socket.on('message', function checkReply(data) {
      if (JSON.parse(data).type === replyType) {
        socket.off('message', checkReply);
        resolve();
      }
    }),
  );
}

/** Creates the group "Release log" of omar and sara. Omar sends "Line 1", "Line 2", ... without a browser. */
export async function createPeerGroup(server) {
  const callApi = await server.signIn('omar');
  const sara = await (await server.signIn('sara'))('GET', '/me');
  const group = await callApi('POST', '/conversations', {
    type: 'group',
    title: 'Release log',
    memberIds: [sara.id],
  });
  const response = await fetch(`${API_URL}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ username: server.getUsername('omar'), password: PASSWORD }),
  });
  const { accessToken } = await response.json();
  let lineCount = 0;

  return {
    async sendLines(count) {
      const socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/ws`);
      await once(socket, 'open');
      await requestFrame(socket, { type: 'auth', accessToken }, 'ready');
      for (let index = 0; index < count; index++) {
        const message = { conversationId: group.id, clientMessageId: randomUUID(), kind: 'text' };
        const frame = { type: 'message.send', id: 'line', ...message, text: `Line ${++lineCount}` };
        await requestFrame(socket, frame, 'ack');
      }
      socket.close();
    },
    removeSara: () => callApi('DELETE', `/conversations/${group.id}/members/${sara.id}`),
    /** The sequence up to which sara has read. */
    async getReadSequence() {
      return (await callApi('GET', `/conversations/${group.id}`)).othersReadSequence;
    },
  };
}
