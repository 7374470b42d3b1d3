import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AssistantQuestion, AssistantTurn } from '@/shared/api';
import { GUTTER } from '@/shared/theme';
import { QuestionButton } from './QuestionButton';
import { useContentLayout } from './use-content-layout';

type SuggestionsProps = {
  turn: AssistantTurn;
  canAsk: boolean;
  onAsk: (question: AssistantQuestion) => void;
};

/** Follow-up questions to `turn`. They wrap, because a horizontal list does not mirror on a phone. */
export function Suggestions({ turn, canAsk, onAsk }: SuggestionsProps): ReactElement {
  const layout = useContentLayout(turn.lang === 'ar' ? 'rtl' : 'ltr');
  return (
    <View style={[layout.row, styles.suggestions]}>
      {turn.suggestions.map(question => (
        <QuestionButton
          key={question}
          label={question}
          isDisabled={!canAsk}
          onPress={() => onAsk({ question })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexWrap: 'wrap', gap: 8, marginTop: 'auto', paddingHorizontal: GUTTER, paddingBottom: 10 },
});
