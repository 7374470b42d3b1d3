import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/entities/account';
import { importFile } from '@/entities/file';
import { ensurePermission } from '@/entities/permission';
import { translateError } from '@/shared/i18n';
import type { TemporaryFile } from '@/shared/services';
import { IconButton, showMenu, showToast } from '@/shared/ui';
import { useAttachmentDrafts } from './attachment-drafts';

const MAX_PHOTO_COUNT = 10;

type AttachButtonsProps = { conversationId: string; showsCamera: boolean };

/** The composer's attach and camera buttons. What the user picks goes to the AttachmentTray. */
export function AttachButtons({ conversationId, showsCamera }: AttachButtonsProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { pickers } = account.services;
  const drafts = useAttachmentDrafts();

  async function importSelection(
    kind: 'image' | 'file',
    pickedFiles: Promise<TemporaryFile[]>,
  ): Promise<void> {
    const sources = await pickedFiles.catch(() => {
      showToast(t('media.attach.pickerFailed'), 'error');
      return [];
    });
    for (const source of sources) {
      try {
        const file = await importFile(account, source);
        drafts.addAttachment(conversationId, { kind, file, width: source.width, height: source.height });
      } catch (error) {
        showToast(t('media.attach.refused', { name: source.name, reason: translateError(error) }), 'error');
      }
    }
  }

  async function takePhoto(): Promise<void> {
    if (await ensurePermission(account.services, 'camera')) {
      await importSelection('image', pickers.takePhoto());
    }
  }

  function showSources(): void {
    showMenu([
      {
        label: t('media.attach.photos'),
        icon: 'image',
        onPress: () => importSelection('image', pickers.pickPhotos(MAX_PHOTO_COUNT)),
      },
      { label: t('media.attach.camera'), icon: 'camera', onPress: takePhoto },
      {
        label: t('media.attach.file'),
        icon: 'file-text',
        onPress: () => importSelection('file', pickers.pickFiles({ allowsMultiple: true })),
      },
    ]);
  }

  return (
    <>
      <IconButton icon="attachment" label={t('media.attach.open')} onPress={showSources} />
      {showsCamera && <IconButton icon="camera" label={t('media.attach.camera')} onPress={takePhoto} />}
    </>
  );
}
