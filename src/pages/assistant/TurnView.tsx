import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AssistantQuestion, AssistantTurn } from '@/shared/api';
import { hasArabicScript } from '@/shared/lib';
import { createThemedStyles, GUTTER, TEXT_STYLES } from '@/shared/theme';
import { Text } from '@/shared/ui';
import { ChartCard } from './charts/ChartCard';
import { QuestionButton } from './QuestionButton';
import { QuestionRow } from './QuestionRow';
import { SourceChips } from './SourceChips';
import { useContentLayout, type ContentLayout } from './use-content-layout';

type PartProps = { turn: AssistantTurn; layout: ContentLayout };

function Summary({ turn: { summary, emphasis }, layout }: PartProps): ReactElement {
  const start = emphasis ? summary.indexOf(emphasis) : -1;
  // The emphasis keeps the typeface of its sentence, whatever its own script.
  const face = TEXT_STYLES.title[hasArabicScript(summary) ? 'arabic' : 'latin'];
  return (
    <Text selectable align={layout.align}>
      {emphasis && start >= 0
        ? [
            summary.slice(0, start),
            <Text key="emphasis" style={face}>
              {emphasis}
            </Text>,
            summary.slice(start + emphasis.length),
          ]
        : summary}
    </Text>
  );
}

function Items({ turn, layout }: PartProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.items}>
      {turn.items.map(({ title, detail }, index) => (
        <View key={index} role="listitem" style={[layout.row, styles.item]}>
          <View style={styles.bullet} />
          <View style={styles.text}>
            <Text selectable variant="title" align={layout.align}>
              {title}
            </Text>
            <Text selectable variant="secondary" align={layout.align}>
              {(layout.isRtl ? '\u200f' : '\u200e') + detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

type TurnViewProps = {
  turn: AssistantTurn;
  canAsk: boolean;
  onAsk: (question: AssistantQuestion) => void;
};

export const TurnView = memo(function MemoizedTurnView({ turn, canAsk, onAsk }: TurnViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = useContentLayout(turn.lang === 'ar' ? 'rtl' : 'ltr');
  // A turn that only asks the user to choose has no suggestions.
  const hasOtherReadings = turn.choices.length > 0 && turn.suggestions.length > 0;
  return (
    <View testID="assistant-turn">
      <QuestionRow question={turn.question} />
      <View style={styles.answer}>
        <Summary turn={turn} layout={layout} />
        {turn.quote !== null && (
          <View style={[layout.row, styles.item]}>
            <View style={styles.quoteRule} />
            <Text selectable variant="title" align="content" style={styles.text}>
              {turn.quote}
            </Text>
          </View>
        )}
        {turn.items.length > 0 && <Items turn={turn} layout={layout} />}
        {turn.chart && <ChartCard chart={turn.chart} layout={layout} />}
        {turn.sources.length > 0 && <SourceChips sources={turn.sources} layout={layout} />}
        {hasOtherReadings && (
          <Text variant="label" align={layout.align} style={styles.label}>
            {t('assistant.otherReadings')}
          </Text>
        )}
        {turn.choices.length > 0 && (
          <View style={[layout.row, styles.choices]}>
            {turn.choices.map((choice, index) => (
              <QuestionButton
                key={index}
                label={choice.label}
                isDisabled={!canAsk}
                onPress={() => onAsk({ question: choice.label, clarification: { turnId: turn.id, choice } })}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  answer: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 16 },
  items: { gap: 8 },
  item: { gap: 10 },
  bullet: { width: 6, height: 6, marginTop: 9, backgroundColor: colors.foreground },
  quoteRule: { width: 3, backgroundColor: colors.foreground },
  text: { flex: 1 },
  label: { textTransform: 'uppercase' },
  choices: { flexWrap: 'wrap', gap: 8 },
}));
