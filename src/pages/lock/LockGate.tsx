import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useLockStore } from '@/entities/app-lock';
import { createThemedStyles } from '@/shared/theme';
import { LockScreen } from './LockScreen';

// iOS presents pickers, the scanner and file previews above the root view. Android opens other activities.
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** The content stays mounted under the lock, so that forms, scans and calls survive it. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const status = useLockStore(state => state.status);
  const isHidden = status !== 'unlocked';
  return (
    <>
      <View collapsable={false} aria-hidden={isHidden} style={[styles.content, isHidden && styles.hidden]}>
        {children}
      </View>
      {isHidden && (
        // The key remounts the layer above whatever was presented while the app was covered.
        <TopLayer key={status}>
          <View style={styles.cover}>{status === 'locked' && <LockScreen />}</View>
        </TopLayer>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
