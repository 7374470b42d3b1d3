import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useAccount } from '@/entities/account';
import { isAppVisible, useDeviceStore } from '@/shared/lib';
import { VoiceRecording } from './voice-recording';

/** Leaving the screen or the app interrupts the recording. */
export function useVoiceRecording(conversationId: string): VoiceRecording {
  const account = useAccount();
  const recording = useMemo(() => new VoiceRecording(account, conversationId), [account, conversationId]);
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = useDeviceStore.subscribe(device => !isAppVisible(device) && recording.interrupt());
      return () => {
        unsubscribe();
        void recording.interrupt();
      };
    }, [recording]),
  );
  return recording;
}
