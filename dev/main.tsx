import type { ComponentType, ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { App } from '@/app';
import { useAppearanceStore, useDirection, useLanguage } from '@/shared/appearance';
import { navigationRef } from '@/shared/navigation';
import { createBrowserServices } from './browser-services';
import { emulateTextSizing } from './emulate-text-sizing';
import { mirrorTextAlignment } from './mirror-text-alignment';

const services = createBrowserServices();
// react-native-web resolves start and end styles from the `dir` prop, not the `direction` style.
const DirectedView = View as ComponentType<ViewProps & { dir?: string; lang?: string }>;

function Preview(): ReactElement {
  return (
    <DirectedView dir={useDirection()} lang={useLanguage()} style={styles.root} testID="preview">
      <App services={services} />
    </DirectedView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

// Browser tests and the developer's console control the app through this object.
Object.assign(window, {
  preview: { services, navigation: navigationRef, setAppearance: useAppearanceStore.setState },
});

// A phone has its fonts offline too.
document.fonts.forEach(font => font.load());
emulateTextSizing(TEXT_SCALE);
mirrorTextAlignment();
createRoot(document.querySelector('#root') as HTMLElement).render(<Preview />);
