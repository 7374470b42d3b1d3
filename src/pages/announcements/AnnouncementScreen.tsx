import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement, useMarkRead } from '@/entities/activity';
import { Avatar } from '@/entities/user';
import type { Announcement } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { isAppVisible, useDeviceStore } from '@/shared/lib';
import type { ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Card, Chip, ListRow, QueryView, Screen, ScreenHeader, Text } from '@/shared/ui';

function AnnouncementContent({ announcement }: { announcement: Announcement }): ReactElement {
  const { id, title, body, author, department, publishedAt, read } = announcement;
  const { t } = useTranslation();
  const { formatDayHeading, formatTime, joinParts } = useFormatters();
  const markRead = useMarkRead();
  const canMarkRead = useDeviceStore(device => isAppVisible(device) && device.isOnline);

  useEffect(() => {
    if (canMarkRead && !read) {
      markRead({ refId: id });
    }
  }, [canMarkRead, id, markRead, read]);

  const audience = department
    ? t('activity.announcements.department', { name: department })
    : t('activity.announcements.everyone');
  return (
    <>
      <ListRow leading={<Avatar user={author} />} title={author.displayName} subtitle={author.title} />
      <Card style={styles.card}>
        <Text role="heading" variant="heading" align="content" selectable>
          {title}
        </Text>
        <Text align="content" selectable>
          {body}
        </Text>
      </Card>
      <View style={styles.details}>
        <Chip icon="users" label={audience} />
        <Text variant="secondary">{joinParts(formatDayHeading(publishedAt), formatTime(publishedAt))}</Text>
      </View>
    </>
  );
}

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>): ReactElement {
  const { t } = useTranslation();
  const query = useAnnouncement(route.params.announcementId);
  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('activity.announcements.single')} />}>
      <QueryView query={query}>
        {announcement => <AnnouncementContent announcement={announcement} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 6, marginBottom: 16 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
  },
});
