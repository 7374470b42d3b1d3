import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentCall } from '@/features/calling';
import { navigationRef } from '@/shared/navigation';
import { CallBar } from './CallBar';

/** Opens the call screen for a session, and shows the bar above every other screen while it is minimized. */
export function CallHost({ children }: { children: ReactNode }): ReactElement {
  const { session, isMinimized } = useCurrentCall();
  const insets = useSafeAreaInsets();
  const hasBar = session !== null && isMinimized;

  useEffect(() => {
    if (session && !isMinimized) {
      Keyboard.dismiss();
      navigationRef.navigate('Call', undefined, { pop: true });
    }
  }, [isMinimized, session]);

  return (
    <View style={[styles.host, hasBar && { paddingTop: insets.top }]}>
      {hasBar && <CallBar session={session} />}
      <SafeAreaInsetsContext value={hasBar ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
