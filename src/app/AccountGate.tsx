import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useProfile } from '@/entities/account';
import { openTarget, useMarkRead } from '@/entities/activity';
import { TemporaryPasswordScreen } from '@/pages/change-password';
import { LockGate } from '@/pages/lock';
import { useDeviceStore } from '@/shared/lib';
import { usePendingTarget } from './pending-target';
import { NavigationRoot } from './providers';

/**
 * Opens a notification press or a deep link once the app is unlocked. A parent's effects run last, so the
 * navigator is ready by then.
 */
function TargetRouter({ children }: { children: ReactNode }): ReactNode {
  const markRead = useMarkRead();
  const isLocked = useDeviceStore(state => state.isLocked);
  const [target, setTarget] = usePendingTarget();

  // A target that was still waiting at sign-out belongs to that account.
  useEffect(() => () => setTarget(null), [setTarget]);

  useEffect(() => {
    if (target && !isLocked) {
      setTarget(null);
      openTarget(target);
      markRead({ refId: target.refId });
    }
  }, [isLocked, markRead, setTarget, target]);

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
