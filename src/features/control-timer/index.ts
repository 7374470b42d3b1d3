export { TimerButton } from './TimerButton';
export { useTimerControls } from './use-timer-controls';
