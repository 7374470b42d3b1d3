import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivitySummary } from '@/entities/activity';
import { useApproveDocument, zApprovalTarget } from '@/features/approve-document';
import { useApproveTimesheet } from '@/features/approve-timesheet';
import type { ActivityItem } from '@/shared/api';
import { Button } from '@/shared/ui';
import { getItemIcon, openItem } from './items';

type ItemProps = { item: ActivityItem };

function ApproveButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Button isCompact icon="check" label={t('activity.approve')} isBusy={isBusy} onPress={onPress} />;
}

function DocumentApproval({ item }: ItemProps): ReactElement {
  const approval = useApproveDocument();
  return (
    <ApproveButton
      isBusy={approval.isPending}
      onPress={() => approval.mutate(zApprovalTarget.parse(item.parameters))}
    />
  );
}

function TimesheetApproval({ item }: ItemProps): ReactElement {
  const approval = useApproveTimesheet();
  return <ApproveButton isBusy={approval.isPending} onPress={() => approval.mutate(item.refId)} />;
}

export function ActionRow({ item }: ItemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID={`action-${item.kind}`}>
      <ActivitySummary icon={getItemIcon(item)} title={item.title} body={item.body} time={item.createdAt}>
        <View style={styles.buttons}>
          {item.kind === 'document_approval' && <DocumentApproval item={item} />}
          {item.kind === 'timesheet_approval_request' && <TimesheetApproval item={item} />}
          <Button isCompact variant="outline" label={t('activity.open')} onPress={() => openItem(item)} />
        </View>
      </ActivitySummary>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
});
