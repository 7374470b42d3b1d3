import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivitySummary } from '@/entities/activity';
import type { ActivityItem } from '@/shared/api';
import { Button } from '@/shared/ui';
import { getItemIcon, openItem } from './items';

export function ActionRow({ item }: { item: ActivityItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID={`action-${item.kind}`}>
      <ActivitySummary icon={getItemIcon(item)} title={item.title} body={item.body} time={item.createdAt}>
        <View style={styles.buttons}>
          <Button isCompact variant="outline" label={t('activity.open')} onPress={() => openItem(item)} />
        </View>
      </ActivitySummary>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
});
