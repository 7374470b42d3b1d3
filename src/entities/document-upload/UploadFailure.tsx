import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError, isTransientError } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, ErrorMessage } from '@/shared/ui';
import { useUploadQueue } from './hooks';

type UploadFailureProps = { id: string; name: string; errorCode: string };

export function UploadFailure({ id, name, errorCode }: UploadFailureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queue = useUploadQueue();
  const error = new ApiError(errorCode);
  return (
    <View style={styles.failure}>
      <ErrorMessage
        message={errorCode === 'offline' ? t('documents.upload.offline') : translateError(error)}
      />
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="outline"
          icon="reload"
          label={t('common.retry')}
          onPress={() => queue.retry(id)}
        />
        {!isTransientError(error) && (
          <Button
            isCompact
            variant="outline"
            icon="move"
            label={t('documents.item.move')}
            onPress={() => navigation.navigate('MoveLibraryItem', { kind: 'upload', id, name })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: 8, paddingHorizontal: GUTTER },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
