import { SettingsScreen } from '@/pages/settings';
import type { Area } from './area';

export const accountArea: Area = { screens: { Settings: SettingsScreen } };
