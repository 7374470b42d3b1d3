import { useQuery } from '@tanstack/react-query';
import { useAccount, type Account } from '@/entities/account';
import type { Services } from '@/shared/services';

const QUERY_KEY = ['notification-permission'];
// Android reports "denied" also before the first request, so the app records that it has asked.
const REQUESTED_KEY = 'notification-permission-requested';

type Permission = 'granted' | 'undetermined' | 'denied';

async function getPermission({ notifications, plainStorage }: Services): Promise<Permission> {
  if (await notifications.hasPermission()) {
    return 'granted';
  }
  return (await plainStorage.getItem(REQUESTED_KEY)) === null ? 'undetermined' : 'denied';
}

/** Shows the system's question, unless the user has answered it. Call it after an action that explains why. */
export async function requestNotificationPermission({ services, queryClient }: Account): Promise<void> {
  if ((await getPermission(services)) === 'undetermined') {
    await services.plainStorage.setItem(REQUESTED_KEY, 'true');
    await services.notifications.requestPermission();
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }
}

/** Is read again whenever the app returns to the foreground, as it does from the system's settings. */
export function useNotificationPermission(): Permission | undefined {
  const { services } = useAccount();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getPermission(services),
    staleTime: 0,
    meta: { isTransient: true },
  }).data;
}
