import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProjectSummary } from '@/shared/api';
import { ProgressBar, Text } from '@/shared/ui';

export function ProjectProgress({ project }: { project: ProjectSummary }): ReactElement {
  const { t } = useTranslation();
  const summary =
    project.taskCount === 0
      ? t('projects.project.noTasks')
      : t('projects.project.doneCount', { done: project.doneTaskCount, total: project.taskCount });
  // From the counts, because `0.58 * 100` is below 58 in floating point.
  const percent = Math.floor((100 * project.doneTaskCount) / Math.max(1, project.taskCount));
  return (
    <View style={styles.progress}>
      <ProgressBar progress={project.progress} label={summary} />
      <View style={styles.figures}>
        <Text variant="secondary" style={styles.summary}>
          {summary}
        </Text>
        <Text variant="label" color="foreground">
          {t('projects.project.percent', { percent })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  summary: { flex: 1 },
});
