import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useProfile } from '@/entities/account';
import { openTarget, useMarkRead } from '@/entities/activity';
import { TemporaryPasswordScreen } from '@/pages/change-password';
import { LockGate } from '@/pages/lock';
import { useDeviceStore } from '@/shared/lib';
import { useServices, type NotificationTarget } from '@/shared/services';
import { parseDeepLink } from './deep-links';
import { NavigationRoot } from './providers';

/**
 * Holds a notification press or a deep link until the app is unlocked. A parent's effects run last, so the
 * navigator is ready by then.
 */
function TargetRouter({ children }: { children: ReactNode }): ReactNode {
  const { notifications, subscribeToLinks } = useServices();
  const markRead = useMarkRead();
  const isLocked = useDeviceStore(state => state.isLocked);
  const [target, setTarget] = useState<NotificationTarget | null>(null);

  useEffect(() => notifications.subscribeToPresses(setTarget), [notifications]);
  useEffect(
    () => subscribeToLinks(url => setTarget(previous => parseDeepLink(url) ?? previous)),
    [subscribeToLinks],
  );

  useEffect(() => {
    if (target && !isLocked) {
      setTarget(null);
      openTarget(target);
      markRead({ refId: target.refId });
    }
  }, [isLocked, markRead, target]);

  return children;
}

/** Stands between a signed-in user and the app: the lock, and the change of a temporary password. */
export function AccountGate({ children }: { children: ReactNode }): ReactElement {
  const { mustChangePassword } = useProfile();
  return (
    <LockGate>
      {mustChangePassword ? (
        <NavigationRoot>
          <TemporaryPasswordScreen />
        </NavigationRoot>
      ) : (
        <TargetRouter>{children}</TargetRouter>
      )}
    </LockGate>
  );
}
