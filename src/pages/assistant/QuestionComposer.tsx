import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDirection } from '@/shared/appearance';
import { useIsOnline } from '@/shared/lib';
import { GUTTER } from '@/shared/theme';
import { BareInput, ErrorMessage, IconButton, Text } from '@/shared/ui';
import { Prompt } from './QuestionRow';

const MAX_QUESTION_LENGTH = 2000;
const COUNTER_MIN_LENGTH = 1800;

type QuestionComposerProps = { canAsk: boolean; onAsk: (question: string) => void };

export function QuestionComposer({ canAsk, onAsk }: QuestionComposerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isRtl = useDirection() === 'rtl';
  const [draft, setDraft] = useState('');
  const question = draft.trim();
  // The server counts code points. `maxLength` would silently cut a pasted text.
  const lengths = { length: [...question].length, max: MAX_QUESTION_LENGTH };
  const isTooLong = lengths.length > MAX_QUESTION_LENGTH;
  const canSubmit = canAsk && question !== '' && !isTooLong;

  function submitQuestion(): void {
    if (canSubmit) {
      onAsk(question);
      setDraft('');
      Keyboard.dismiss();
    }
  }

  return (
    <View style={styles.composer}>
      {lengths.length >= COUNTER_MIN_LENGTH && (
        <View style={styles.length}>
          {isTooLong ? (
            <ErrorMessage message={t('assistant.tooLong', lengths)} />
          ) : (
            <Text variant="caption" align="end">
              {t('assistant.length', lengths)}
            </Text>
          )}
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.prompt}>
          <Prompt isRtl={isRtl} />
        </View>
        <BareInput
          multiline
          aria-label={t('assistant.placeholder')}
          aria-disabled={!isOnline}
          editable={isOnline}
          enterKeyHint="send"
          submitBehavior="submit"
          placeholder={t('assistant.placeholder')}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={submitQuestion}
          style={[styles.input, !isOnline && styles.disabled]}
          testID="assistant-question"
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('assistant.ask')}
          isDisabled={!canSubmit}
          onPress={submitQuestion}
          testID="assistant-ask"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 6, paddingVertical: 6 },
  length: { paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10, paddingHorizontal: GUTTER },
  prompt: { alignSelf: 'flex-start', paddingTop: 11 },
  input: { maxHeight: 116, paddingTop: 12 },
  disabled: { opacity: 0.4 },
});
