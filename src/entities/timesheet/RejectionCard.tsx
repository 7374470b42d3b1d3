import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TimesheetDetail } from '@/shared/api';
import { GUTTER } from '@/shared/theme';
import { Card, Text } from '@/shared/ui';

export function RejectionCard({ timesheet }: { timesheet: TimesheetDetail }): ReactElement | null {
  const { t } = useTranslation();
  const rejection = timesheet.reviews.find(review => review.state === 'rejected');
  if (!rejection) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Text variant="title" color="danger">
        {t('projects.review.rejected', { name: rejection.reviewerName })}
      </Text>
      <Text selectable align="content">
        {rejection.comment}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginBottom: 12 },
});
