import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useAccount } from '@/entities/account';
import { useConversationMembers } from '@/entities/chat';
import { Avatar } from '@/entities/user';
import { foldText, isolateText } from '@/shared/lib';
import { createThemedStyles } from '@/shared/theme';
import { ListRow } from '@/shared/ui';

const MAX_SUGGESTIONS = 20;

type MentionPickerProps = { conversationId: string; searchText: string; onPick: (username: string) => void };

export function MentionPicker({
  conversationId,
  searchText,
  onPick,
}: MentionPickerProps): ReactElement | null {
  const styles = useStyles();
  const { userId } = useAccount();
  const members = (useConversationMembers(conversationId).data ?? [])
    .filter(
      ({ id, displayName, username }) =>
        id !== userId && foldText(`${displayName}/${username}`).includes(foldText(searchText)),
    )
    .slice(0, MAX_SUGGESTIONS);
  if (members.length === 0) {
    return null;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {members.map(member => (
        <ListRow
          key={member.id}
          title={member.displayName}
          subtitle={isolateText(`@${member.username}`)}
          leading={<Avatar user={member} size={34} />}
          onPress={() => onPick(member.username)}
          style={styles.row}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flexGrow: 0, maxHeight: 180, borderTopWidth: 2, borderColor: colors.foreground },
  row: { paddingVertical: 4 },
}));
