import { FakeSocketServer } from '@test/fakes/socket-server';
import { RealtimeSocket } from '../socket';

test('emits the events of a batch frame in order', () => {
  const server = new FakeSocketServer();
  const services = { serverUrl: 'https://sadu.test', openSocket: server.openSocket };
  const socket = new RealtimeSocket(services, { accessToken: 'token' });
  const topics = [];
  socket.subscribe('changed', event => topics.push(event.topic));
  socket.connect();

  server.emit({ type: 'batch', events: ['stars', 'activity'].map(topic => ({ type: 'changed', topic })) });
  socket.disconnect();

  expect(topics).toEqual(['stars', 'activity']);
});
