import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { AccountGate } from '@/app/AccountGate';
import { AccountProviders, NavigationRoot, RootProviders } from '@/app/providers';
import { AccountManagerContext } from '@/entities/account';
import { appLockModule } from '@/entities/app-lock';
import { settingsModule } from '@/entities/settings';
import { openAccount } from './account';

const Stack = createNativeStackNavigator();
const HomeScreen = () => <TextInput aria-label="Draft" />;
const TaskScreen = () => null;

/** Renders the gate around a "Home" route with one input, "Draft", and an empty "Task" route. */
export async function renderAccountGate(services, profile) {
  const { manager, account } = await openAccount({
    services,
    profile,
    modules: [settingsModule, appLockModule],
  });
  render(
    <RootProviders services={services}>
      <AccountManagerContext value={manager}>
        <AccountProviders account={account}>
          <AccountGate>
            <NavigationRoot>
              <Stack.Navigator>
                <Stack.Screen name="Home" component={HomeScreen} />
                <Stack.Screen name="Task" component={TaskScreen} />
              </Stack.Navigator>
            </NavigationRoot>
          </AccountGate>
        </AccountProviders>
      </AccountManagerContext>
    </RootProviders>,
  );
  return manager;
}
