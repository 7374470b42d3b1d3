import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOverlayCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/** Draws overlays above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  // `aria-modal` is not enough: Android ignores it, and iOS applies it only to sibling views.
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={overlayCount > 0}
          importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

export function useOverlayRegistration(): void {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
