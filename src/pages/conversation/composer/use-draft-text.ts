import { useEffect, useEffectEvent, useState } from 'react';
import { useChat, useDraft } from '@/entities/chat';

const SAVE_DELAY_MS = 400;

/**
 * The composer's text, saved shortly after each change and when the screen closes. Once saved, it follows
 * the stored draft, which a second screen of the same conversation can change.
 */
export function useDraftText(conversationId: string): [string, (text: string) => void] {
  const { drafts } = useChat();
  const savedText = useDraft(conversationId);
  const [unsavedText, setUnsavedText] = useState<string>();

  const saveDraft = useEffectEvent(() => {
    if (unsavedText !== undefined) {
      drafts.saveText(conversationId, unsavedText);
      setUnsavedText(latestText => (latestText === unsavedText ? undefined : latestText));
    }
  });

  useEffect(() => {
    // An emptied draft is saved at once, so that a sent message cannot return as a draft.
    const timer = setTimeout(() => saveDraft(), unsavedText ? SAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [unsavedText]);
  useEffect(() => () => saveDraft(), []);

  return [unsavedText ?? savedText, setUnsavedText];
}
