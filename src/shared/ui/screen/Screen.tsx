import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { OfflineBanner } from './OfflineBanner';

export type ScreenProps = {
  header?: ReactNode;
  /** `fixed` for content with its own list; `scroll` for full-width rows; `form` adds the gutter and gaps. */
  layout?: 'fixed' | 'scroll' | 'form';
  /** Replaces the text of the offline banner. */
  offlineMessage?: string;
  children: ReactNode;
};

const FOCUSED_FIELD_MARGIN = 96;

/** Owns the safe areas, the keyboard inset and the offline banner. No other component handles them. */
export function Screen({ header, layout = 'fixed', offlineMessage, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  const top = (
    <View style={{ paddingTop: insets.top }}>
      {header}
      <OfflineBanner message={offlineMessage} />
    </View>
  );
  if (layout === 'fixed') {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-paddingBottom}
        style={styles.screen}
      >
        {top}
        <View style={[styles.content, { marginBottom: paddingBottom }]}>{children}</View>
      </KeyboardAvoidingView>
    );
  }
  return (
    <View style={styles.screen}>
      {top}
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.scrollContent,
          layout === 'form' && styles.form,
          { paddingBottom: paddingBottom + GUTTER },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  form: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 8 },
}));
