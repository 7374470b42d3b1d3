import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoProjects, ProjectProgress, useProjects } from '@/entities/project';
import { TimerButton } from '@/features/control-timer';
import type { ProjectSummary } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER, TOUCH_TARGET } from '@/shared/theme';
import { Card, QueryList, Text, Touchable } from '@/shared/ui';

function ProjectCard({ project }: { project: ProjectSummary }): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <View style={styles.item}>
      <Touchable onPress={() => navigation.navigate('Project', { projectId: project.id })}>
        <Card>
          <View style={styles.titles}>
            <Text variant="title">{project.name}</Text>
            <Text variant="secondary">
              {joinParts(
                t('projects.project.memberCount', { count: project.memberIds.length }),
                project.isLead && t('projects.project.youLead'),
              )}
            </Text>
          </View>
          <ProjectProgress project={project} />
        </Card>
      </Touchable>
      <View style={styles.timerButton}>
        <TimerButton isIconOnly project={project} />
      </View>
    </View>
  );
}

export function ProjectHub(): ReactElement {
  const query = useProjects();
  return (
    <QueryList
      query={query}
      items={query.data ?? []}
      keyExtractor={project => project.id}
      renderItem={({ item }) => <ProjectCard project={item} />}
      contentContainerStyle={styles.list}
      empty={<NoProjects />}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 12 },
  item: { marginHorizontal: GUTTER, marginBottom: 12 },
  titles: { minHeight: TOUCH_TARGET, paddingEnd: TOUCH_TARGET + 8 },
  // A sibling of the card's button, because a screen reader cannot reach a button inside another.
  timerButton: { position: 'absolute', top: 14, end: 18 },
});
