import { create } from 'zustand';
import type { Direction } from '@/shared/lib';
import type { Services } from '@/shared/services';

export type Language = 'ar' | 'en';
export type ThemePreference = 'system' | 'light' | 'dark';

type Appearance = { language: Language; theme: ThemePreference };

const STORAGE_KEY = 'appearance';

/** The two settings that belong to the device and survive sign-out. */
export const useAppearanceStore = create<Appearance>(() => ({ language: 'ar', theme: 'system' }));

/** Loads the stored choice, and stores every later one until the result is called. */
export async function restoreAppearance({ plainStorage, device }: Services): Promise<() => void> {
  const storedJson = await plainStorage.getItem(STORAGE_KEY);
  const defaults: Appearance = { language: device.locale.startsWith('ar') ? 'ar' : 'en', theme: 'system' };
  useAppearanceStore.setState(storedJson ? JSON.parse(storedJson) : defaults);
  return useAppearanceStore.subscribe(appearance =>
    plainStorage.setItem(STORAGE_KEY, JSON.stringify(appearance)),
  );
}

export function useLanguage(): Language {
  return useAppearanceStore(state => state.language);
}

export function useDirection(): Direction {
  return useLanguage() === 'ar' ? 'rtl' : 'ltr';
}
