import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/entities/user';
import type { UserSummary } from '@/shared/api';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { Text } from '@/shared/ui';

const SHORT_SCREEN_HEIGHT = 700;

type PeerPortraitProps = { peer: UserSummary; children: ReactNode };

export function PeerPortrait({ peer, children }: PeerPortraitProps): ReactElement {
  const styles = useStyles();
  const avatarSize = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 56 : 104;
  return (
    <View style={styles.portrait}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Avatar user={peer} size={avatarSize} />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center" numberOfLines={2}>
        {peer.displayName}
      </Text>
      <Text variant="secondary" align="center" numberOfLines={1}>
        {peer.title}
      </Text>
      <View style={styles.status}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  portrait: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
  },
  outerRing: {
    marginBottom: 16,
    padding: 12,
    borderWidth: 2,
    borderRadius: 999,
    borderColor: colors.fillStrong,
  },
  innerRing: { padding: 8, borderWidth: 2, borderRadius: 999, borderColor: colors.foreground },
  status: { alignItems: 'center', gap: 6, paddingVertical: 16 },
}));
