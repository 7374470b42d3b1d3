import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AccountManager, AccountManagerContext } from '@/entities/account';
import { SignInFlow } from '@/pages/sign-in';
import { restoreAppearance } from '@/shared/appearance';
import type { Services } from '@/shared/services';
import { AREAS } from './areas';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { observeDevice } from './observe-device';
import { AccountProviders, NavigationRoot, RootProviders } from './providers';

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactElement {
  return (
    <RootProviders services={services}>
      <ErrorBoundary onError={services.crashReporter.reportError}>
        <AccountSwitch services={services} />
      </ErrorBoundary>
    </RootProviders>
  );
}

function AccountSwitch({ services }: AppProps): ReactElement {
  const [accountManager] = useState(
    () =>
      new AccountManager(
        services,
        AREAS.flatMap(area => area.modules ?? []),
      ),
  );
  const state = useStore(accountManager.store);
  const [startError, setStartError] = useState<unknown>();

  useEffect(() => {
    const stopObservingDevice = observeDevice(services);
    const appearanceRestored = restoreAppearance(services);
    appearanceRestored.then(() => accountManager.restore()).catch(setStartError);
    return () => {
      stopObservingDevice();
      void appearanceRestored.then(stopStoringAppearance => stopStoringAppearance());
      accountManager.closeAccount();
    };
  }, [accountManager, services]);

  if (startError) {
    throw startError;
  }
  return (
    <AccountManagerContext value={accountManager}>
      {state.status === 'signedOut' && (
        <NavigationRoot>
          <SignInFlow />
        </NavigationRoot>
      )}
      {state.status === 'signedIn' && (
        <AccountProviders account={state.account}>
          {AREAS.reduce(
            (content, { Wrapper }) => (Wrapper ? <Wrapper>{content}</Wrapper> : content),
            <NavigationRoot>
              <RootNavigator />
            </NavigationRoot>,
          )}
        </AccountProviders>
      )}
    </AccountManagerContext>
  );
}
