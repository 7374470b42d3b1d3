import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorCode } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { GUTTER, useColors } from '@/shared/theme';
import { Button, ErrorMessage, Text } from '@/shared/ui';
import { QuestionRow } from './QuestionRow';

type PendingTurnProps = { question: string; error: Error | null; canRetry: boolean; onRetry: () => void };

/** A question that awaits its answer, or that failed. */
export function PendingTurn({ question, error, canRetry, onRetry }: PendingTurnProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View>
      <QuestionRow question={question} />
      {error ? (
        <View style={styles.failure}>
          <ErrorMessage
            message={getErrorCode(error) === 'timeout' ? t('assistant.timeout') : translateError(error)}
          />
          <Button
            isCompact
            variant="outline"
            icon="reload"
            label={t('common.retry')}
            isDisabled={!canRetry}
            onPress={onRetry}
            style={styles.retry}
          />
        </View>
      ) : (
        <View accessible role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.foreground} />
          <Text color="textSecondary">{t('assistant.working')}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 12 },
  retry: { alignSelf: 'flex-start' },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
});
