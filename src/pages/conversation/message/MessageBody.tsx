import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttachmentView } from '@/entities/attachment';
import { getMessagePreview, MessageText } from '@/entities/chat';
import type { Message, MessageCall } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { Icon, Text, Touchable } from '@/shared/ui';
import { useViewStore } from '../view-state';
import { Quote } from './Quote';

function CallEntry({ call }: { call: MessageCall }): ReactElement {
  const { formatSeconds, joinParts } = useFormatters();
  const mediaIcon = call.media === 'video' ? 'video' : 'phone';
  return (
    <View style={styles.note}>
      <Icon name={call.outcome === 'ended' ? mediaIcon : 'missed-call'} size={18} />
      <Text style={styles.noteText}>
        {joinParts(
          getMessagePreview({ kind: 'call', call }),
          call.durationSec !== null && formatSeconds(call.durationSec),
        )}
      </Text>
    </View>
  );
}

type MessageBodyProps = { message: Message; onLongPress: () => void };

export function MessageBody({ message, onLongPress }: MessageBodyProps): ReactElement {
  const { t } = useTranslation();
  const viewStore = useViewStore();
  const { replyTo, call, attachment, text } = message;
  if (message.deleted) {
    return <Text color="textSecondary">{t('chat.deleted')}</Text>;
  }
  return (
    <>
      {message.isForwarded && (
        <View style={styles.note}>
          <Icon name="forward" size={14} color="textSecondary" />
          <Text variant="secondary">{t('chat.forwarded')}</Text>
        </View>
      )}
      {replyTo && (
        <Touchable
          onPress={() => viewStore.setState({ jump: { sequence: replyTo.sequence } })}
          onLongPress={onLongPress}
          style={styles.quoteTarget}
        >
          <Quote quote={replyTo} />
        </Touchable>
      )}
      {call && <CallEntry call={call} />}
      {attachment && (
        <AttachmentView
          key={attachment.id}
          attachment={attachment}
          isChart={message.kind === 'chart'}
          onLongPress={onLongPress}
        />
      )}
      {text ? <MessageText text={text} onLongPress={onLongPress} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
  quoteTarget: { minHeight: 44, justifyContent: 'center' },
});
