import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { useCallManager, useCurrentCall, type CallSession } from '@/features/calling';
import type { ScreenProps } from '@/shared/navigation';
import { FixedThemeContext } from '@/shared/theme';
import { OverlayHost } from '@/shared/ui';
import { OutcomeView } from './OutcomeView';
import { RingingView } from './RingingView';
import { RoomView } from './RoomView';

function SessionView({ session }: { session: CallSession }): ReactElement {
  const { phase, subject, outcome } = useStore(session.store);
  if (outcome) {
    return <OutcomeView subject={subject} outcome={outcome} />;
  }
  if (subject.type === 'call' && phase !== 'joined') {
    return <RingingView session={session} peer={subject.peer} />;
  }
  return <RoomView session={session} />;
}

/** Leaving this screen in any way minimizes the call. It is dark in both themes, to suit video. */
export function CallScreen({ navigation }: ScreenProps<'Call'>): ReactElement {
  const callManager = useCallManager();
  const { session } = useCurrentCall();
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => {
      callManager.expand();
      return () => callManager.minimize();
    }, [callManager]),
  );

  useEffect(() => {
    if (!session && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, session]);

  return (
    <FixedThemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {/* A host of its own keeps the participant sheet inside the dark theme. */}
      <OverlayHost>{session && <SessionView session={session} />}</OverlayHost>
    </FixedThemeContext>
  );
}
