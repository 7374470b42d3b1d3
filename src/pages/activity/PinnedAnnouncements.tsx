import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActivityCounts, useAnnouncements } from '@/entities/activity';
import { getPageItems } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, Card, Icon, Text, Touchable } from '@/shared/ui';

// More cards would push the lists off a small screen.
const MAX_PINNED_COUNT = 2;

export function PinnedAnnouncements(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const announcements = getPageItems(useAnnouncements({ unread: true }).data).slice(0, MAX_PINNED_COUNT);
  const otherCount = useActivityCounts().unreadAnnouncements - MAX_PINNED_COUNT;
  if (announcements.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {announcements.map(({ id, title, body }) => (
        <Touchable key={id} onPress={() => navigation.navigate('Announcement', { announcementId: id })}>
          <Card>
            <View style={styles.titleRow}>
              <Icon name="megaphone" size={20} />
              <Text variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
            </View>
            <Text variant="secondary" numberOfLines={2}>
              {body.split('\n', 1)[0]}
            </Text>
          </Card>
        </Touchable>
      ))}
      {otherCount > 0 && (
        <Button
          isCompact
          variant="plain"
          label={t('activity.announcements.moreUnread', { total: otherCount })}
          onPress={() => navigation.navigate('Announcements')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 16 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
