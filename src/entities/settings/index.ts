export { settingsModule, useSettingsStore } from './settings';
export type { Settings } from './settings';
