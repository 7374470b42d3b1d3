import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { getPageItems, type AssistantQuestion } from '@/shared/api';
import { useIsOnline } from '@/shared/lib';
import { confirmAction, IconButton, QueryView } from '@/shared/ui';
import { TabScreen } from '@/widgets/tab-screen';
import { Introduction } from './Introduction';
import { PendingTurn } from './PendingTurn';
import { useAskQuestion, useClearHistory, useTurns } from './queries';
import { QuestionComposer } from './QuestionComposer';
import { TurnList } from './TurnList';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useTurns();
  const { mutate, variables, isPending, error } = useAskQuestion();
  const clearing = useClearHistory();
  const turns = getPageItems(query.data);
  const canAsk = isOnline && !isPending;

  const ask = useCallback(
    (question: AssistantQuestion) =>
      mutate(question, { onSuccess: turn => AccessibilityInfo.announceForAccessibility(turn.answerText) }),
    [mutate],
  );

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('assistant.clear.title'),
      message: t('assistant.clear.message'),
      confirmLabel: t('assistant.clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      clearing.mutate();
    }
  }

  const pendingTurn = variables && (isPending || error) && (
    <PendingTurn
      question={variables.question}
      error={error}
      canRetry={canAsk}
      onRetry={() => ask(variables)}
    />
  );
  const clearButton = turns.length > 0 && (
    <IconButton
      icon="trash"
      label={t('assistant.clear.action')}
      isDisabled={!canAsk || clearing.isPending}
      onPress={confirmClearing}
    />
  );

  return (
    <TabScreen
      title={t('common.tabs.Assistant')}
      actions={clearButton}
      offlineMessage={t('assistant.offline')}
    >
      {turns.length > 0 || pendingTurn ? (
        <TurnList query={query} turns={turns} pendingTurn={pendingTurn} canAsk={canAsk} onAsk={ask} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          <QueryView query={query}>
            {() => <Introduction canAsk={canAsk} onAsk={question => ask({ question })} />}
          </QueryView>
        </ScrollView>
      )}
      <QuestionComposer canAsk={canAsk} onAsk={question => ask({ question })} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
});
