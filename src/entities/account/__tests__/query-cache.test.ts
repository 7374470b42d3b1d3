import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { openAccount } from '@test/account';

/** The first fetch returns "old" when `finishFirstFetch` is called, and every later one returns "new". */
async function startFirstFetch() {
  const { account, services } = await openAccount();
  await waitFor(() => expect(account.socket.isReady).toBe(true));
  let finishFirstFetch;
  const queryFn = jest
    .fn(async () => 'new')
    .mockReturnValueOnce(new Promise(resolve => (finishFirstFetch = () => resolve('old'))));
  const observer = new QueryObserver(account.queryClient, { queryKey: ['projects', 'list'], queryFn });
  observer.subscribe(() => {});
  const emitChange = () => services.socketServer.emit({ type: 'changed', topic: 'projects' });
  return { observer, queryFn, emitChange, finishFirstFetch };
}

it('refetches a query that changed during its first fetch', async () => {
  const { observer, emitChange, finishFirstFetch } = await startFirstFetch();

  emitChange();
  finishFirstFetch();

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('new'));
});

it('refetches once for several changes during a first fetch', async () => {
  const { observer, queryFn, emitChange, finishFirstFetch } = await startFirstFetch();

  emitChange();
  emitChange();
  finishFirstFetch();
  await waitFor(() => expect(observer.getCurrentResult().data).toBe('new'));

  expect(queryFn).toHaveBeenCalledTimes(2);
});
