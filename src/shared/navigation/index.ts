export { navigationRef, useAppNavigation } from './navigation';
export type { ScreenProps, TabProps } from './navigation';
export type { Routes, TabRoutes } from './routes';
export { useDiscardGuard } from './use-discard-guard';
