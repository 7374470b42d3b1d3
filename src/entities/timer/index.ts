export { getRunMinutes } from './project-timer';
export type { StoppedRun, TimerTarget } from './project-timer';
export { timerModule, useProjectTimer, useRunningTimer, useUnsentMinutes } from './timer-module';
