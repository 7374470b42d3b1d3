import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScanDraft, useScanEditor } from '@/entities/scan';
import type { ScreenProps } from '@/shared/navigation';
import { Screen, ScreenHeader } from '@/shared/ui';
import { FolderPicker } from '@/widgets/folder-picker';

export function ScanFolderScreen({ navigation }: ScreenProps<'ScanFolder'>): ReactElement {
  const { t } = useTranslation();
  const editor = useScanEditor();
  return (
    <Screen header={<ScreenHeader title={t('documents.scanner.chooseFolder')} />}>
      <FolderPicker
        selectedId={useScanDraft().folderId ?? undefined}
        onPick={folder => {
          editor.update({ folderId: folder.id });
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
