import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { PendingAttachment } from '@/entities/attachment';
import { useFileUri } from '@/entities/file';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, GUTTER, RADIUS } from '@/shared/theme';
import { Button, IconButton, ListRow, Sheet, Tile } from '@/shared/ui';

type SelectionSheetProps = {
  attachments: PendingAttachment[];
  onDiscard: (attachments: PendingAttachment[]) => void;
  onSend: () => void;
};

function Preview({ attachment }: { attachment: PendingAttachment }): ReactElement {
  const styles = useStyles();
  const isImage = attachment.kind === 'image';
  const uri = useFileUri(isImage ? attachment.file : null).data;
  if (uri) {
    return <Image source={{ uri }} alt="" style={styles.photo} />;
  }
  return isImage ? <View style={styles.photo} /> : <Tile icon="file-text" />;
}

export function SelectionSheet({ attachments, onDiscard, onSend }: SelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const styles = useStyles();
  return (
    <Sheet title={t('media.attach.review')} onClose={() => onDiscard(attachments)}>
      {attachments.map(attachment => (
        <ListRow
          key={attachment.file.path}
          title={attachment.file.name}
          subtitle={formatFileSize(attachment.file.sizeBytes)}
          leading={<Preview attachment={attachment} />}
          trailing={
            <IconButton
              icon="close"
              label={t('common.people.remove', { name: attachment.file.name })}
              onPress={() => onDiscard([attachment])}
            />
          }
        />
      ))}
      <Button
        icon="send"
        label={t('media.attach.send', { count: attachments.length })}
        onPress={onSend}
        style={styles.send}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: { width: 72, height: 72, borderRadius: RADIUS.control, backgroundColor: colors.fillStrong },
  send: { marginHorizontal: GUTTER, marginTop: 12 },
}));
