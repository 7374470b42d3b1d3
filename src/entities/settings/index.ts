export { settingsModule, useSettingsStore } from './settings';
