import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useChat, type MessageContent } from '@/entities/chat';
import { getFirstName } from '@/entities/user';
import {
  AttachButtons,
  AttachmentTray,
  useAttachmentDrafts,
  useDraftAttachments,
} from '@/features/attach-media';
import { VoiceNoteButton } from '@/features/record-voice-note';
import type { Message, MessageQuote } from '@/shared/api';
import { useDiscardGuard } from '@/shared/navigation';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { IconButton } from '@/shared/ui';
import { Quote } from '../message/Quote';
import { useSendFrame } from '../use-send-frame';
import { useViewState, useViewStore } from '../view-state';
import { PromptField } from './PromptField';
import { useDraftText } from './use-draft-text';
import { useTargetUpdates } from './use-target-updates';

/** As on the server, a file without a caption is quoted by its name. */
function buildQuote({ id, sequence, sender, kind, text, attachment, deleted }: Message): MessageQuote {
  const fileName = kind === 'file' ? attachment?.name : undefined;
  return { id, sequence, sender, kind, text: text ?? fileName ?? null, deleted };
}

function TargetBar({ message, label }: { message: Message; label: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewStore = useViewStore();
  return (
    <View style={styles.targetBar}>
      <Quote quote={buildQuote(message)} label={label} />
      <IconButton
        icon="close"
        label={t('common.cancel')}
        onPress={() => viewStore.setState({ replyTarget: undefined, editTarget: undefined })}
      />
    </View>
  );
}

/** The draft is kept aside during an edit. A refused edit keeps its text. */
function EditPrompt({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const viewStore = useViewStore();
  const sendFrame = useSendFrame();
  const [text, setText] = useState(message.text ?? '');
  useDiscardGuard(text.trim() !== message.text);

  async function saveEdit(): Promise<void> {
    const frame = { type: 'message.edit', messageId: message.id, text: text.trim() } as const;
    if (frame.text === message.text || (await sendFrame(frame))) {
      viewStore.setState({ editTarget: undefined });
    }
  }

  return (
    <>
      <TargetBar message={message} label={t('chat.composer.editing')} />
      <PromptField
        conversationId={message.conversationId}
        text={text}
        onChangeText={setText}
        submitButton={{ icon: 'check', label: t('common.save'), onPress: saveEdit }}
        focusKey={message.id}
      />
    </>
  );
}

function DraftPrompt({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const { userId, services } = useAccount();
  const chat = useChat();
  const viewStore = useViewStore();
  const replyTarget = useViewState(state => state.replyTarget);
  const [text, setText] = useDraftText(conversationId);
  const attachmentDrafts = useAttachmentDrafts();
  const hasAttachments = useDraftAttachments(conversationId).length > 0;

  function sendContent(content: Omit<MessageContent, 'replyTo'>): void {
    chat.sendContent(conversationId, { ...content, replyTo: replyTarget && buildQuote(replyTarget) });
    viewStore.setState({ replyTarget: undefined });
    services.haptics.trigger('light');
  }

  function sendDraft(): void {
    sendContent({ text: text.trim(), uploads: attachmentDrafts.takeAttachments(conversationId) });
    setText('');
  }

  function changeText(newText: string): void {
    setText(newText);
    if (newText) {
      chat.presence.sendTyping(conversationId);
    }
  }

  return (
    <>
      {replyTarget && (
        <TargetBar
          message={replyTarget}
          label={
            replyTarget.senderId === userId
              ? t('chat.composer.replyingToSelf')
              : t('chat.composer.replyingTo', { name: getFirstName(replyTarget.sender.displayName) })
          }
        />
      )}
      <AttachmentTray conversationId={conversationId} />
      <PromptField
        conversationId={conversationId}
        text={text}
        onChangeText={changeText}
        submitButton={{ icon: 'send', label: t('chat.composer.send'), onPress: sendDraft }}
        focusKey={replyTarget?.id}
        hasAttachments={hasAttachments}
        actions={
          <AttachButtons conversationId={conversationId} showsCamera={text === '' && !hasAttachments} />
        }
        emptyActions={
          <VoiceNoteButton
            conversationId={conversationId}
            onRecorded={note => sendContent({ uploads: [note] })}
          />
        }
      />
    </>
  );
}

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const editTarget = useViewState(state => state.editTarget);
  useTargetUpdates();
  return editTarget ? (
    <EditPrompt key={editTarget.id} message={editTarget} />
  ) : (
    <DraftPrompt conversationId={conversationId} />
  );
}

const useStyles = createThemedStyles(colors => ({
  targetBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: GUTTER,
    paddingEnd: 16,
    paddingVertical: 4,
    borderTopWidth: 2,
    borderColor: colors.foreground,
  },
}));
