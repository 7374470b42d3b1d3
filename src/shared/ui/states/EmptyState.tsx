import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { Button } from '../Button';
import { Illustration, type IconName, type IllustrationName } from '../icons/Icon';
import { Text } from '../Text';

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
};

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button isCompact style={styles.action} {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  if (getErrorCode(error) === 'not_found') {
    return (
      <EmptyState
        illustration="interface-essential-search-1"
        title={translateError(error)}
        message={t('common.gone')}
      />
    );
  }
  return (
    <EmptyState
      illustration={
        getErrorCode(error) === 'offline'
          ? 'interface-essential-wifi-signal'
          : 'interface-essential-alert-triangle-1'
      }
      title={t('common.loadFailed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), icon: 'reload', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 28,
    paddingVertical: 48,
  },
  title: { marginTop: 12 },
  action: { marginTop: 14 },
});
