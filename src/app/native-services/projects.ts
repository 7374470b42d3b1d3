import type { ProjectsServices } from '@/shared/services';
import { DateTimePicker } from './date-time-picker';

export function createNativeProjectsServices(): ProjectsServices {
  return { DateTimePicker };
}
