import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountContext, type Account } from '@/entities/account';
import { useDirection } from '@/shared/appearance';
import { i18n } from '@/shared/i18n';
import { navigationRef } from '@/shared/navigation';
import { ServicesContext, type Services } from '@/shared/services';
import { useColors, useThemeName } from '@/shared/theme';
import { OverlayHost, PromptHost, ToastHost } from '@/shared/ui';
import { PendingTargetProvider } from './pending-target';

export function RootProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const backgroundColor = useColors().background;
  // I18nManager.isRTL is fixed at start-up. The `direction` style flips the layout at once.
  const direction = useDirection();
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar barStyle={useThemeName() === 'dark' ? 'light-content' : 'dark-content'} />
              <View style={[styles.root, { backgroundColor, direction }]}>
                <PendingTargetProvider>{children}</PendingTargetProvider>
              </View>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

export function AccountProviders({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** Sheets, dialogs and toasts are drawn here: above the navigator, and inside its context. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      direction={useDirection()}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        {children}
        <PromptHost />
      </OverlayHost>
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
