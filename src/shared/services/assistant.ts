export type AssistantServices = object;
