import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimesheetReviewDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { ListRow, SectionLabel, Text } from '@/shared/ui';

const STATE_ICONS = { pending: 'hourglass', approved: 'check', rejected: 'undo' } as const;

/** The decision on each project's hours. */
export function ReviewList({ reviews }: { reviews: TimesheetReviewDetail[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  return (
    <View>
      <SectionLabel>{t('projects.review.approvals')}</SectionLabel>
      {reviews.map(review => (
        <ListRow
          key={review.projectId}
          icon={STATE_ICONS[review.state]}
          title={review.projectName}
          subtitle={t(`projects.review.${review.state}`, { name: review.reviewerName })}
          trailing={<Text variant="title">{formatMinutes(review.minutes)}</Text>}
        />
      ))}
    </View>
  );
}
