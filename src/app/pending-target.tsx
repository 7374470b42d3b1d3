import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '@/shared/lib';
import { useServices, type NotificationTarget } from '@/shared/services';
import { parseDeepLink } from './deep-links';

type PendingTarget = [NotificationTarget | null, (target: null) => void];

const PendingTargetContext = createContext<PendingTarget | null>(null);

/**
 * Holds the latest notification press or deep link. It outlives accounts, because each new subscription
 * reports the press or link that launched the app again.
 */
export function PendingTargetProvider({ children }: { children: ReactNode }): ReactElement {
  const { notifications, subscribeToLinks } = useServices();
  const pendingTarget = useState<NotificationTarget | null>(null);
  const [, setTarget] = pendingTarget;

  useEffect(() => notifications.subscribeToPresses(setTarget), [notifications, setTarget]);
  useEffect(
    () => subscribeToLinks(url => setTarget(previous => parseDeepLink(url) ?? previous)),
    [setTarget, subscribeToLinks],
  );

  return <PendingTargetContext value={pendingTarget}>{children}</PendingTargetContext>;
}

export function usePendingTarget(): PendingTarget {
  return useRequiredContext(PendingTargetContext, 'PendingTargetContext');
}
