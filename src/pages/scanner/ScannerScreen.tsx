import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScanDraft, useScanEditor } from '@/entities/scan';
import type { ScreenProps } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { GUTTER } from '@/shared/theme';
import {
  Button,
  confirmAction,
  EmptyState,
  ErrorMessage,
  IconButton,
  Screen,
  ScreenHeader,
} from '@/shared/ui';
import { PageList } from './PageList';
import { usePageCapture } from './use-page-capture';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const editor = useScanEditor();
  const { pages } = useScanDraft();
  const { capturePages, isCapturing, isCameraRefused } = usePageCapture();
  const folderId = route.params?.folderId;
  const title = t('documents.scanner.title');
  const settingsAction = { label: t('common.openSettings'), onPress: permissions.openSettings };

  useEffect(() => {
    if (folderId) {
      editor.update({ folderId });
    }
  }, [editor, folderId]);

  async function discardScan(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('documents.scanner.discardTitle'),
      message: t('documents.scanner.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await editor.discard();
    }
  }

  if (pages.length === 0) {
    const state = isCameraRefused ? 'permission' : 'empty';
    const startAction = {
      label: t('documents.scanner.start'),
      icon: 'camera',
      onPress: capturePages,
    } as const;
    return (
      <Screen
        layout="scroll"
        header={<ScreenHeader title={title} />}
        offlineMessage={t('documents.scanner.kept')}
      >
        <EmptyState
          illustration={isCameraRefused ? 'photography-camera-1' : 'content-files-pdf'}
          title={t(`documents.scanner.${state}Title`)}
          message={t(`documents.scanner.${state}Message`)}
          action={isCameraRefused ? settingsAction : startAction}
        />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      title={title}
      subtitle={t('documents.pageCount', { count: pages.length })}
      actions={<IconButton icon="trash" label={t('documents.scanner.discard')} onPress={discardScan} />}
    />
  );
  return (
    <Screen header={header} offlineMessage={t('documents.scanner.kept')}>
      <PageList pages={pages} />
      <View style={styles.footer}>
        {isCameraRefused && <ErrorMessage message={t('documents.scanner.permissionMessage')} />}
        <View style={styles.buttons}>
          {isCameraRefused ? (
            <Button variant="outline" style={styles.button} {...settingsAction} />
          ) : (
            <Button
              variant="outline"
              icon="camera"
              label={t('documents.scanner.addPages')}
              isBusy={isCapturing}
              onPress={capturePages}
              style={styles.button}
            />
          )}
          <Button
            label={t('documents.scanner.next')}
            onPress={() => navigation.navigate('SaveScan')}
            style={styles.button}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1 },
});
