import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/shared/theme';
import { EmptyState } from '@/shared/ui';
import { QuestionButton } from './QuestionButton';

type IntroductionProps = { canAsk: boolean; onAsk: (question: string) => void };

export function Introduction({ canAsk, onAsk }: IntroductionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        illustration="design-magic-wand"
        title={t('assistant.emptyTitle')}
        message={t('assistant.emptyMessage')}
      />
      <View style={styles.examples}>
        {t('assistant.examples', { returnObjects: true }).map(example => (
          <QuestionButton key={example} label={example} isDisabled={!canAsk} onPress={() => onAsk(example)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  examples: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
});
