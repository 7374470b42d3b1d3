import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useProfile } from '@/entities/account';
import { Avatar } from '@/entities/user';
import type { CallSession } from '@/features/calling';
import type { UserSummary } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import type { MediaTrack, PeerStatus } from '@/shared/room';
import { useServices } from '@/shared/services';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Icon, IconButton, Text, type IconName } from '@/shared/ui';

type ParticipantTileProps = {
  user: UserSummary;
  name?: string;
  videoTrack: MediaTrack | null;
  isMuted: boolean;
  status?: PeerStatus;
  isSpeaking?: boolean;
  isMirrored?: boolean;
  /** For a grid of many rows. */
  isCompact?: boolean;
  children?: ReactNode;
};

function TileLabel({ text, icon }: { text: string; icon?: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.labelBackdrop}>
      <View style={styles.label}>
        {icon && <Icon name={icon} size={16} />}
        <Text
          variant="secondary"
          color="foreground"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.labelText}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

export function ParticipantTile(props: ParticipantTileProps): ReactElement {
  const { user, name = user.displayName, videoTrack, isMuted, status = 'connected', isSpeaking } = props;
  const { isMirrored, isCompact, children } = props;
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { VideoView } = useServices();
  const styles = useStyles();
  const statusText = status !== 'connected' && t(`meetings.call.${status}`);
  // A compact tile has no space for both the avatar and the status.
  const hasAvatar = !videoTrack && !(isCompact && statusText);
  const speakingIcon = isSpeaking ? 'volume-3' : undefined;
  const label = joinParts(
    name,
    statusText,
    isMuted && t('meetings.room.muted'),
    !videoTrack && t('meetings.room.cameraOff'),
    isSpeaking && t('meetings.room.speaking'),
  );
  return (
    <View style={[styles.tile, isSpeaking && styles.speaking]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.picture, isCompact && styles.compactPicture]}
      >
        {videoTrack && <VideoView track={videoTrack} isMirrored={isMirrored} />}
        {hasAvatar && <Avatar user={user} size={isCompact ? 40 : 72} />}
        {statusText && <TileLabel text={statusText} />}
        <View style={styles.nameRow}>
          <TileLabel text={name} icon={isMuted ? 'mic-off' : speakingIcon} />
        </View>
      </View>
      {children}
    </View>
  );
}

export function OwnTile({ session, isCompact }: { session: CallSession; isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cameraTrack, cameraFacing, isMuted } = useStore(session.room.store);
  return (
    <ParticipantTile
      user={useProfile()}
      name={t('common.you')}
      videoTrack={cameraTrack}
      isMuted={isMuted}
      isMirrored={cameraFacing === 'user'}
      isCompact={isCompact}
    >
      {cameraTrack && (
        <IconButton
          icon="refresh"
          label={t('meetings.call.flipCamera')}
          onPress={() => session.devices.flipCamera()}
          style={styles.flipButton}
        />
      )}
    </ParticipantTile>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.transparent,
    backgroundColor: colors.fillSubtle,
  },
  speaking: { borderColor: colors.foreground },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  compactPicture: { paddingBottom: 36 },
  nameRow: { position: 'absolute', start: 8, end: 8, bottom: 8, flexDirection: 'row' },
  // Opaque, so that a label keeps its contrast over video.
  labelBackdrop: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.chip,
    backgroundColor: colors.background,
  },
  label: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    backgroundColor: colors.fillStrong,
  },
  labelText: { flexShrink: 1 },
  flipButton: { position: 'absolute', top: 8, end: 8, backgroundColor: colors.background },
}));
