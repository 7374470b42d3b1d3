import type { ProjectsServices } from '@/shared/services';

export function createNativeProjectsServices(): ProjectsServices {
  return {};
}
