import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useDirection } from '@/shared/appearance';
import { useIsOnline } from '@/shared/lib';
import { GUTTER, TOUCH_TARGET } from '@/shared/theme';
import { BareInput, ErrorMessage, IconButton, Text } from '@/shared/ui';
import { QuestionButton } from './QuestionButton';
import { Prompt } from './QuestionRow';

const MAX_QUESTION_LENGTH = 2000;
const COUNTER_MIN_LENGTH = 1800;

type QuestionComposerProps = { suggestions: string[]; canAsk: boolean; onAsk: (question: string) => void };

export function QuestionComposer({ suggestions, canAsk, onAsk }: QuestionComposerProps): ReactElement {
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
      {isOnline && question === '' && suggestions.length > 0 && (
        <ScrollView
          key={suggestions.join()}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map(suggestion => (
            <QuestionButton
              key={suggestion}
              label={suggestion}
              isDisabled={!canAsk}
              onPress={() => onAsk(suggestion)}
            />
          ))}
        </ScrollView>
      )}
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
  suggestions: { gap: 8, paddingHorizontal: GUTTER },
  length: { paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10, paddingHorizontal: GUTTER },
  prompt: { height: TOUCH_TARGET, justifyContent: 'center' },
  input: { maxHeight: 116, lineHeight: 24 },
  disabled: { opacity: 0.4 },
});
