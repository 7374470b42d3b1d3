import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { UserSummary } from '@/shared/api';
import { isolateText } from '@/shared/lib';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

type RouteNoteProps = { approvers: UserSummary[]; style?: StyleProp<ViewStyle> };

/** Tells a writer beforehand who will be asked to approve an upload. */
export function RouteNote({ approvers, style }: RouteNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (approvers.length === 0) {
    return null;
  }
  const names = approvers.map(({ displayName }) => isolateText(displayName)).join(t('documents.folder.then'));
  return (
    <View style={[styles.note, style]}>
      <Icon name="check-double" size={18} />
      <Text variant="secondary" color="foreground" style={styles.message}>
        {/* Each name is isolated by itself, so that the list keeps the direction of the sentence. */}
        {t('documents.folder.routeNote', { names, interpolation: { escapeValue: false } })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fillSubtle,
  },
  message: { flex: 1 },
}));
