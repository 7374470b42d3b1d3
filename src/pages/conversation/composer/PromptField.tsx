import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { GUTTER } from '@/shared/theme';
import { BareInput, ErrorMessage, IconButton, Text } from '@/shared/ui';
import { MentionPicker } from './MentionPicker';

const MAX_MESSAGE_LENGTH = 10_000;
const UNFINISHED_MENTION = /(?:^|\s)@([^\s@]*)$/;

type PromptFieldProps = {
  conversationId: string;
  text: string;
  onChangeText: (text: string) => void;
  submitButton: { icon: 'send' | 'check'; label: string; onPress: () => void };
  /** With attachments, the text is their caption and may be empty. */
  hasAttachments?: boolean;
  /** Shown before the submit button. */
  actions?: ReactNode;
  /** Shown in place of the submit button while there is nothing to send. */
  emptyActions?: ReactNode;
  /** The field takes the focus whenever this changes to a value. */
  focusKey?: string;
};

/** The `>` prompt, with its mention picker and length limit. */
export function PromptField({
  conversationId,
  text,
  onChangeText,
  submitButton,
  hasAttachments = false,
  actions,
  emptyActions,
  focusKey,
}: PromptFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  // A selection event can follow its text change before the next render.
  const latestText = useRef(text);
  const [lengthAfterCaret, setLengthAfterCaret] = useState(0);
  const caretIndex = Math.max(text.length - lengthAfterCaret, 0);
  const mentionText = UNFINISHED_MENTION.exec(text.slice(0, caretIndex))?.[1];
  const isEmpty = text.trim() === '' && !hasAttachments;
  const isTooLong = text.length > MAX_MESSAGE_LENGTH && [...text].length > MAX_MESSAGE_LENGTH;

  useEffect(() => {
    if (focusKey) {
      inputRef.current?.focus();
    }
  }, [focusKey]);

  useEffect(() => {
    latestText.current = text;
  }, [text]);

  function changeText(newText: string): void {
    latestText.current = newText;
    onChangeText(newText);
  }

  function insertMention(username: string): void {
    const textBeforeName = text.slice(0, caretIndex - (mentionText?.length ?? 0));
    onChangeText(`${textBeforeName}${username} ${text.slice(caretIndex)}`);
    inputRef.current?.focus();
  }

  return (
    <>
      {mentionText !== undefined && (
        <MentionPicker conversationId={conversationId} searchText={mentionText} onPick={insertMention} />
      )}
      {isTooLong && (
        <View style={styles.error}>
          <ErrorMessage message={t('common.tooLong', { max: MAX_MESSAGE_LENGTH })} />
        </View>
      )}
      <View style={styles.row}>
        <View aria-hidden style={styles.prompt}>
          <Text variant="title">{'>'}</Text>
        </View>
        <BareInput
          ref={inputRef}
          multiline
          aria-label={t('chat.composer.placeholder')}
          placeholder={t(hasAttachments ? 'media.attach.caption' : 'chat.composer.placeholder')}
          value={text}
          onChangeText={changeText}
          onSelectionChange={({ nativeEvent }) =>
            setLengthAfterCaret(Math.max(latestText.current.length - nativeEvent.selection.end, 0))
          }
          style={styles.input}
          testID="composer"
        />
        {actions}
        {isEmpty && emptyActions ? (
          emptyActions
        ) : (
          <IconButton variant="filled" isDisabled={isEmpty || isTooLong} {...submitButton} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingStart: GUTTER,
    paddingEnd: 16,
    paddingVertical: 8,
  },
  prompt: { alignSelf: 'flex-start', paddingTop: 11 },
  input: { maxHeight: 132, marginHorizontal: 10, paddingTop: 12 },
  error: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
