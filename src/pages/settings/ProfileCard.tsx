import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/entities/account';
import { GUTTER } from '@/shared/theme';
import { Card, Icon, Text, type IconName } from '@/shared/ui';
import { ProfilePhoto } from './ProfilePhoto';

function ProfileDetail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="secondary" selectable style={styles.texts}>
        {text}
      </Text>
    </View>
  );
}

export function ProfileCard(): ReactElement {
  const { displayName, title, department, organization, email } = useProfile();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ProfilePhoto />
        <View style={styles.texts}>
          <Text variant="heading">{displayName}</Text>
          <Text variant="secondary">{title}</Text>
        </View>
      </View>
      <ProfileDetail icon="briefcase" text={organization.name} />
      {department ? <ProfileDetail icon="users" text={department} /> : null}
      <ProfileDetail icon="mail" text={email} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, marginBottom: 6 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
});
