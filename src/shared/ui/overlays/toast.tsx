import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createThemedStyles, GUTTER, RADIUS } from '@/shared/theme';
import { Icon } from '../icons/Icon';
import { Text } from '../Text';

type ToastKind = 'success' | 'error' | 'info';

const ICONS = { success: 'check', error: 'square-alert', info: 'circle-info' } as const;

export function showToast(message: string, kind: ToastKind = 'success'): void {
  Toast.show({ type: kind, text1: message, visibilityTime: kind === 'success' ? 2500 : 5000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastContent({ kind, message }: { kind: ToastKind; message?: string }): ReactElement | null {
  const styles = useStyles();
  const color = kind === 'error' ? 'onBadge' : 'background';
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.toast, kind === 'error' && styles.error]}>
      <Icon name={ICONS[kind]} size={20} color={color} />
      <Text color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = Object.fromEntries(
  (['success', 'error', 'info'] as const).map(kind => [
    kind,
    ({ text1, isVisible }) => <ToastContent kind={kind} message={isVisible ? text1 : undefined} />,
  ]),
);

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 68} />;
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: GUTTER,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    // Separates the toast from a selected control beneath it, which has the same fill.
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.foreground,
  },
  error: { backgroundColor: colors.badge },
  message: { flexShrink: 1 },
}));
