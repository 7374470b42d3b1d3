import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { openAccount } from '@test/account';

let observer;

afterEach(() => observer.destroy());

/** The first fetch returns "old" when `finishFirstFetch` is called, and every later one returns "new". */
async function startFirstFetch() {
  const { account, services } = await openAccount();
  await waitFor(() => expect(account.socket.isReady).toBe(true));
  let finishFirstFetch;
  const queryFn = jest
    .fn(async () => 'new')
    .mockReturnValueOnce(new Promise(resolve => (finishFirstFetch = () => resolve('old'))));
  observer = new QueryObserver(account.queryClient, { queryKey: ['projects', 'list'], queryFn, gcTime: 0 });
  observer.subscribe(() => {});
  const emitChange = () => services.socketServer.emit({ type: 'changed', topic: 'projects' });
  return { queryFn, emitChange, finishFirstFetch };
}

it('refetches a query that changed during its first fetch', async () => {
  const { emitChange, finishFirstFetch } = await startFirstFetch();

  emitChange();
  finishFirstFetch();

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('new'));
});

it('refetches once for several changes during a first fetch', async () => {
  const { queryFn, emitChange, finishFirstFetch } = await startFirstFetch();

  emitChange();
  emitChange();
  finishFirstFetch();
  await waitFor(() => expect(observer.getCurrentResult().data).toBe('new'));

  expect(queryFn).toHaveBeenCalledTimes(2);
});
