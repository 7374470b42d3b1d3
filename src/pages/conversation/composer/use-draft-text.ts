import { useEffect, useRef, useState } from 'react';
import { useChat } from '@/entities/chat';

const SAVE_DELAY_MS = 400;

/** The composer's text, saved shortly after each change and when the screen closes. */
export function useDraftText(conversationId: string): [string, (text: string) => void] {
  const { drafts } = useChat();
  const [text, setText] = useState(() => drafts.getText(conversationId));
  const latestText = useRef(text);

  useEffect(() => {
    latestText.current = text;
    // An emptied draft is saved at once, so that a sent message cannot return as a draft.
    const timer = setTimeout(() => drafts.saveText(conversationId, text), text ? SAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [drafts, conversationId, text]);
  useEffect(() => () => drafts.saveText(conversationId, latestText.current), [drafts, conversationId]);

  return [text, setText];
}
