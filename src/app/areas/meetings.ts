import type { Area } from './area';

export const meetingsArea: Area = {};
