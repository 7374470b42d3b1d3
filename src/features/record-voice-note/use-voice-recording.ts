import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { createAccountStore, useAccount, type Account } from '@/entities/account';
import { isAudioAvailable, useDeviceStore } from '@/shared/lib';
import { VoiceRecording } from './voice-recording';

const getRecordings = createAccountStore(() => new Map<string, VoiceRecording>());

/** A search result opens a second screen of a conversation, and both screens must share its draft. */
function getRecording(account: Account, conversationId: string): VoiceRecording {
  const recordings = getRecordings(account);
  const recording = recordings.get(conversationId) ?? new VoiceRecording(account, conversationId);
  recordings.set(conversationId, recording);
  return recording;
}

/** A call, or leaving the screen or the app, interrupts the recording. */
export function useVoiceRecording(conversationId: string): VoiceRecording {
  const recording = getRecording(useAccount(), conversationId);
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
