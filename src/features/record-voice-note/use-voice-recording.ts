import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useAccount } from '@/entities/account';
import { isAudioAvailable, useDeviceStore } from '@/shared/lib';
import { VoiceRecording } from './voice-recording';

/** A call, or leaving the screen or the app, interrupts the recording. */
export function useVoiceRecording(conversationId: string): VoiceRecording {
  const account = useAccount();
  const recording = useMemo(() => new VoiceRecording(account, conversationId), [account, conversationId]);
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = useDeviceStore.subscribe(
        device => !isAudioAvailable(device) && recording.interrupt(),
      );
      return () => {
        unsubscribe();
        void recording.interrupt();
      };
    }, [recording]),
  );
  return recording;
}
