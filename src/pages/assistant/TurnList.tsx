import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { AssistantQuestion, AssistantTurn } from '@/shared/api';
import { Button } from '@/shared/ui';
import type { useTurns } from './queries';
import { Suggestions } from './Suggestions';
import { TurnView } from './TurnView';

const TURNS_PER_STEP = 10;

type TurnListProps = {
  query: ReturnType<typeof useTurns>;
  /** Newest first. */
  turns: AssistantTurn[];
  pendingTurn: ReactNode;
  canAsk: boolean;
  onAsk: (question: AssistantQuestion) => void;
};

/** Shows the newest turns, oldest at the top, and scrolls to the beginning of each new one. */
export function TurnList({ query, turns, pendingTurn, canAsk, onAsk }: TurnListProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledTurnIdRef = useRef<string>(null);
  const [visibleCount, setVisibleCount] = useState(TURNS_PER_STEP);

  function scrollToRow(event: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  function scrollToNewTurn(turn: AssistantTurn, event: LayoutChangeEvent): void {
    if (turn === turns[0] && turn.id !== scrolledTurnIdRef.current) {
      scrolledTurnIdRef.current = turn.id;
      scrollToRow(event);
    }
  }

  function showEarlierTurns(): void {
    setVisibleCount(visibleCount + TURNS_PER_STEP);
    if (visibleCount + TURNS_PER_STEP > turns.length && query.hasNextPage) {
      void query.fetchNextPage();
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {(turns.length > visibleCount || query.hasNextPage) && (
        <Button
          isCompact
          variant="plain"
          icon="chevron-up"
          label={t('assistant.showEarlier')}
          isBusy={query.isFetchingNextPage}
          onPress={showEarlierTurns}
        />
      )}
      {turns
        .slice(0, visibleCount)
        .reverse()
        .map(turn => (
          <View key={turn.id} onLayout={event => scrollToNewTurn(turn, event)}>
            <TurnView turn={turn} canAsk={canAsk} onAsk={onAsk} />
          </View>
        ))}
      {pendingTurn && <View onLayout={scrollToRow}>{pendingTurn}</View>}
      {!pendingTurn && turns[0] && <Suggestions turn={turns[0]} canAsk={canAsk} onAsk={onAsk} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
});
