import type { ProjectsServices } from '@/shared/services';

export function createBrowserProjectsServices(): ProjectsServices {
  return {};
}
