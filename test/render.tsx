import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { AccountProviders, NavigationRoot, RootProviders } from '@/app/providers';
import { AccountManagerContext } from '@/entities/account';
import { navigationRef } from '@/shared/navigation';
import { openAccount } from './account';

const Stack = createNativeStackNavigator();

function OtherScreen() {
  return null;
}

/**
 * Renders one screen for a signed-in user, above an empty "Home" route. `otherRoutes` names the routes that
 * it may navigate to; the other options are those of `openAccount`.
 */
export async function renderScreen(Component, { params, otherRoutes = [], ...accountOptions } = {}) {
  const { services, manager, account } = await openAccount(accountOptions);
  render(
    <RootProviders services={services}>
      <AccountManagerContext value={manager}>
        <AccountProviders account={account}>
          <NavigationRoot>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {['Home', ...otherRoutes].map(name => (
                <Stack.Screen key={name} name={name} component={OtherScreen} />
              ))}
              <Stack.Screen name="Subject" component={Component} />
            </Stack.Navigator>
          </NavigationRoot>
        </AccountProviders>
      </AccountManagerContext>
    </RootProviders>,
  );
  await act(async () => navigationRef.navigate('Subject', params));
  return { services, manager, account };
}

export function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}
