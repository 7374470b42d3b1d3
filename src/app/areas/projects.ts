import type { Area } from './area';

export const projectsArea: Area = {};
