import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TabProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { SegmentedControl } from '@/shared/ui';
import { TabScreen } from '@/widgets/tab-screen';
import { MyTasks } from './MyTasks';
import { MyTimesheet } from './MyTimesheet';
import { ProjectHub } from './ProjectHub';

const SEGMENTS = ['tasks', 'hub', 'timesheet'] as const;

export function ProjectsScreen({ route, navigation }: TabProps<'Projects'>): ReactElement {
  const { t } = useTranslation();
  const { segment = 'tasks', date } = route.params ?? {};
  return (
    <TabScreen title={t('common.tabs.Projects')} offlineMessage={t('projects.offline')}>
      <SegmentedControl
        options={SEGMENTS.map(value => ({ value, label: t(`projects.segments.${value}`) }))}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'tasks' && <MyTasks />}
      {segment === 'hub' && <ProjectHub />}
      {segment === 'timesheet' && (
        <MyTimesheet date={date} onChangeDate={day => navigation.setParams({ date: day })} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: 4 },
});
