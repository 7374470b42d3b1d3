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

/** Creates a group of omar and sara, in which omar sends messages without a browser. */
export async function createPeerGroup(server, title = 'Release log') {
  const callApi = await server.signIn('omar');
  const sara = await (await server.signIn('sara'))('GET', '/me');
  const group = await callApi('POST', '/conversations', {
    type: 'group',
    title,
    memberIds: [sara.id],
  });
  const response = await fetch(`${API_URL}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ username: server.getUsername('omar'), password: PASSWORD }),
  });
  const { accessToken } = await response.json();
  let lineCount = 0;

  async function sendTexts(texts) {
    const socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/ws`);
    await once(socket, 'open');
    await requestFrame(socket, { type: 'auth', accessToken }, 'ready');
    for (const text of texts) {
      const message = { conversationId: group.id, clientMessageId: randomUUID(), kind: 'text', text };
      await requestFrame(socket, { type: 'message.send', id: 'line', ...message }, 'ack');
    }
    socket.close();
  }

  return {
    sendTexts,
    /** Sends "Line 1", "Line 2", ... */
    sendLines: count => sendTexts(Array.from({ length: count }, () => `Line ${++lineCount}`)),
    removeSara: () => callApi('DELETE', `/conversations/${group.id}/members/${sara.id}`),
    /** The sequence up to which sara has read. */
    async getReadSequence() {
      return (await callApi('GET', `/conversations/${group.id}`)).othersReadSequence;
    },
  };
}
