import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/entities/account';
import { useFormatters } from '@/shared/i18n';
import { GUTTER } from '@/shared/theme';
import { Card, Text } from '@/shared/ui';
import { ProfilePhoto } from './ProfilePhoto';

export function ProfileCard(): ReactElement {
  const profile = useProfile();
  const { joinParts } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ProfilePhoto />
        <View style={styles.texts}>
          <Text variant="heading">{profile.displayName}</Text>
          <Text variant="secondary">{joinParts(profile.title, profile.department)}</Text>
          <Text variant="secondary">{profile.organization.name}</Text>
        </View>
      </View>
      <Text variant="secondary" numberOfLines={1} adjustsFontSizeToFit selectable>
        {profile.email}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1, gap: 2 },
});
