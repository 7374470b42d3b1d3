import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import type { PendingAttachment } from '@/entities/attachment';
import { useFileUri } from '@/entities/file';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, GUTTER, RADIUS } from '@/shared/theme';
import { IconButton, Text, Tile } from '@/shared/ui';
import { useAttachmentDrafts, useDraftAttachments } from './attachment-drafts';

const PREVIEW_SIZE = 48;
const ROW_HEIGHT = 56;
// The half row shows that the tray scrolls, and the rest of a small screen is left for the keyboard.
const VISIBLE_ROW_COUNT = 2.5;

type TrayRowProps = { attachment: PendingAttachment; onRemove: () => void };

function TrayRow({ attachment: { kind, file }, onRemove }: TrayRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const styles = useStyles();
  const uri = useFileUri(kind === 'image' ? file : null).data;
  return (
    <View style={styles.row}>
      {uri ? (
        <Image source={{ uri }} alt="" resizeMethod="resize" style={styles.photo} />
      ) : (
        <Tile icon={kind === 'image' ? 'image' : 'file-text'} size={PREVIEW_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="secondary">{formatFileSize(file.sizeBytes)}</Text>
      </View>
      <IconButton icon="close" label={t('common.people.remove', { name: file.name })} onPress={onRemove} />
    </View>
  );
}

/** The attachments that the composer's next message will carry. */
export function AttachmentTray({ conversationId }: { conversationId: string }): ReactElement | null {
  const styles = useStyles();
  const drafts = useAttachmentDrafts();
  const attachments = useDraftAttachments(conversationId);
  if (attachments.length === 0) {
    return null;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.tray}>
      {attachments.map(attachment => (
        <TrayRow
          key={attachment.file.path}
          attachment={attachment}
          onRemove={() => drafts.discardAttachment(conversationId, attachment)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  tray: {
    flexGrow: 0,
    maxHeight: ROW_HEIGHT * VISIBLE_ROW_COUNT,
    borderTopWidth: 2,
    borderColor: colors.foreground,
  },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: GUTTER,
    paddingEnd: 16,
    paddingVertical: 4,
  },
  photo: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: RADIUS.control },
  texts: { flex: 1 },
}));
