import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { RouteNote, useFolder, openFolder, useWritableFolders, zItemName } from '@/entities/document';
import { useUploadQueue } from '@/entities/document-upload';
import { saveBase64File } from '@/entities/file';
import { buildScanPdf, useScanDraft, useScanEditor } from '@/entities/scan';
import type { ScreenProps } from '@/shared/navigation';
import {
  Button,
  createFormResolver,
  FormField,
  ProgressBar,
  Screen,
  ScreenHeader,
  SelectField,
} from '@/shared/ui';
import { PageThumbnail } from './PageThumbnail';

const MAX_THUMBNAIL_COUNT = 3;
const SCANNER_SCREEN_COUNT = 2;

const resolver = createFormResolver(zItemName);

function FolderRouteNote({ folderId }: { folderId: string }): ReactElement {
  return <RouteNote approvers={useFolder(folderId).data?.approvers ?? []} />;
}

function buildFileName(name: string): string {
  return `${name.replace(/[/\\]/g, '-').replace(/\.pdf$/i, '')}.pdf`;
}

export function SaveScanScreen({ navigation }: ScreenProps<'SaveScan'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const editor = useScanEditor();
  const uploadQueue = useUploadQueue();
  const { pages, name, folderId } = useScanDraft();
  const folder = useWritableFolders().data?.find(({ id }) => id === folderId);
  const form = useForm({ resolver, defaultValues: { name } });
  const [progress, setProgress] = useState(0);

  const save = useMutation({
    async mutationFn(target: { name: string; folderId: string }) {
      const content = await buildScanPdf(account.services, pages, setProgress);
      const file = await saveBase64File(account, content, {
        name: buildFileName(target.name),
        mime: 'application/pdf',
      });
      uploadQueue.add(file, { folderId: target.folderId });
      await editor.discard();
      return target.folderId;
    },
  });
  const submit = form.handleSubmit(
    values => folder && save.mutate({ name: values.name, folderId: folder.id }),
  );

  // A page that changed while the PDF was being built would be lost with the draft.
  usePreventRemove(save.isPending, () => {});
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => editor.update(values) }),
    [editor, form],
  );
  const showDestination = useEffectEvent((destinationId: string) => {
    navigation.pop(SCANNER_SCREEN_COUNT);
    openFolder(destinationId);
  });
  useEffect(() => {
    if (save.data) {
      showDestination(save.data);
    }
  }, [save.data]);

  const header = (
    <ScreenHeader
      title={t('documents.scanner.saveTitle')}
      subtitle={t('documents.pageCount', { count: pages.length })}
    />
  );
  return (
    <Screen layout="form" header={header} offlineMessage={t('documents.scanner.kept')}>
      <View style={styles.thumbnails}>
        {pages.slice(0, MAX_THUMBNAIL_COUNT).map(page => (
          <PageThumbnail key={page.file.path} page={page} size={88} />
        ))}
      </View>
      <FormField control={form.control} name="name" label={t('documents.item.name')} returnKeyType="done" />
      <SelectField
        label={t('documents.scanner.folder')}
        text={folder?.name}
        placeholder={t('documents.scanner.chooseFolder')}
        icon="folder"
        error={form.formState.isSubmitted && !folder ? t('common.required') : undefined}
        onPress={() => !save.isPending && navigation.navigate('ScanFolder')}
      />
      {folder && <FolderRouteNote folderId={folder.id} />}
      {save.isPending && <ProgressBar progress={progress} label={t('documents.scanner.building')} />}
      <Button
        icon="upload"
        label={t(save.isPending ? 'documents.scanner.building' : 'documents.scanner.upload')}
        isBusy={save.isPending}
        onPress={() => submit()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: 8 },
});
