import { fileModule } from '@/entities/file';
import type { Area } from './area';

export const mediaArea: Area = { modules: [fileModule] };
