import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLockStore } from '@/entities/app-lock';
import { createThemedStyles } from '@/shared/theme';
import { LockScreen } from './LockScreen';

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
        <View style={styles.cover} testID="lock-cover">
          {status === 'locked' && <LockScreen />}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
