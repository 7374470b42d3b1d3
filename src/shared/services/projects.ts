export type ProjectsServices = object;
