import type { Area } from './area';

export const assistantArea: Area = {};
