export { NoProjects } from './NoProjects';
export { ProjectField } from './ProjectField';
export { ProjectProgress } from './ProjectProgress';
export { useProject, useProjects } from './queries';
