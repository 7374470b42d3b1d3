import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import type { Message, MessageReaction } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { Chip, IconButton, type IconName } from '@/shared/ui';
import { useSendFrame } from '../use-send-frame';

type ReactionName = MessageReaction['name'];

const REACTION_ICONS: Record<ReactionName, IconName> = {
  like: 'thumbs-up',
  heart: 'heart',
  check: 'check',
  laugh: 'laugh',
  sad: 'frown',
  eyes: 'eye',
};

function useToggleReaction(message: Message): (name: ReactionName) => void {
  const { userId } = useAccount();
  const sendFrame = useSendFrame();
  return name => {
    const isActive = !message.reactions.some(
      reaction => reaction.name === name && reaction.userIds.includes(userId),
    );
    void sendFrame({ type: 'message.react', messageId: message.id, name, isActive });
  };
}

export function Reactions({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, joinParts } = useFormatters();
  const { userId } = useAccount();
  const toggleReaction = useToggleReaction(message);
  return (
    <View style={styles.row}>
      {message.reactions.map(({ name, userIds }) => (
        <Chip
          key={name}
          icon={REACTION_ICONS[name]}
          label={formatNumber(userIds.length)}
          accessibilityLabel={joinParts(t(`chat.reactions.${name}`), formatNumber(userIds.length))}
          isSelected={userIds.includes(userId)}
          onPress={() => toggleReaction(name)}
        />
      ))}
    </View>
  );
}

export function ReactionButtons({
  message,
  onDone,
}: {
  message: Message;
  onDone: () => void;
}): ReactElement[] {
  const { t } = useTranslation();
  const toggleReaction = useToggleReaction(message);
  return (Object.keys(REACTION_ICONS) as ReactionName[]).map(name => (
    <IconButton
      key={name}
      variant="outline"
      icon={REACTION_ICONS[name]}
      label={t(`chat.reactions.${name}`)}
      onPress={() => {
        toggleReaction(name);
        onDone();
      }}
    />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -2 },
});
