import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getProject, listProjects, unwrapData, type ProjectDetail, type ProjectSummary } from '@/shared/api';

export function useProjects(): UseQueryResult<ProjectSummary[]> {
  return useQuery({
    queryKey: ['projects', 'list'],
    queryFn: async () => (await unwrapData(listProjects())).items,
  });
}

export function useProject(projectId: string | undefined): UseQueryResult<ProjectDetail> {
  return useQuery({
    queryKey: ['projects', 'detail', projectId],
    queryFn: projectId ? () => unwrapData(getProject({ path: { project_id: projectId } })) : skipToken,
  });
}
