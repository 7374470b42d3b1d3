import type { ComponentType, ReactNode } from 'react';
import type { AccountModule } from '@/entities/account';
import type { Routes, ScreenProps, TabRoutes } from '@/shared/navigation';

/** What one area of the product adds to the signed-in app. */
export type Area = {
  screens?: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
  /** Background work that lasts as long as the account is open. */
  modules?: AccountModule[];
  /** Wraps the navigator: context providers, and layers drawn above or beside every screen. */
  Wrapper?: ComponentType<{ children: ReactNode }>;
  /** Drawn above the tab bar on every tab. */
  TabBarAccessory?: ComponentType;
  tabBadges?: { [Name in keyof TabRoutes]?: ComponentType };
};
