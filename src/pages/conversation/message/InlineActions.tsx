import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@/shared/api';
import { useServices } from '@/shared/services';
import { IconButton, showToast } from '@/shared/ui';
import { useViewStore } from '../view-state';
import { ReactionButtons } from './Reactions';

export function InlineActions({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { setState } = useViewStore();
  const [isReacting, setIsReacting] = useState(false);
  const { text } = message;

  function copyText(): void {
    clipboard.setText(text ?? '');
    showToast(t('chat.copied'));
    setState({ selectedId: undefined });
  }

  return (
    <View style={styles.row}>
      {isReacting ? (
        <ReactionButtons message={message} onDone={() => setState({ selectedId: undefined })} />
      ) : (
        <>
          <IconButton
            variant="outline"
            icon="reply"
            label={t('chat.actions.reply')}
            onPress={() => setState({ selectedId: undefined, editTarget: undefined, replyTarget: message })}
          />
          <IconButton
            variant="outline"
            icon="smile"
            label={t('chat.actions.react')}
            onPress={() => setIsReacting(true)}
          />
          <IconButton
            variant="outline"
            icon="forward"
            label={t('chat.actions.forward')}
            onPress={() => setState({ selectedId: undefined, forwardTarget: message })}
          />
          {text ? (
            <IconButton variant="outline" icon="copy" label={t('chat.actions.copy')} onPress={copyText} />
          ) : null}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, paddingVertical: 4 },
});
