import { useQuery } from '@tanstack/react-query';
import { getProfile, unwrapData, updateProfile, type Profile } from '@/shared/api';
import { useAppearanceStore } from '@/shared/appearance';
import { setTimeZone } from '@/shared/i18n';
import { useAccount, type Account, type AccountModule } from './account';
import { invalidateServerData } from './query-cache';

export const PROFILE_QUERY_KEY = ['account', 'profile'];
export const PROFILE_STORAGE_KEY = 'profile';

function getStoredProfile({ database }: Account): Profile {
  const profile = database.getValue<Profile>(PROFILE_STORAGE_KEY);
  if (!profile) {
    throw new Error(`The database has no value for key "${PROFILE_STORAGE_KEY}"`);
  }
  return profile;
}

async function fetchProfile({ database }: Account): Promise<Profile> {
  const { language } = useAppearanceStore.getState();
  let profile = await unwrapData(getProfile());
  if (profile.locale !== language) {
    // The server writes mail in the profile's locale.
    profile = await unwrapData(updateProfile({ body: { locale: language } }));
  }
  database.setValue(PROFILE_STORAGE_KEY, profile);
  setTimeZone(profile.organization.timeZone);
  return profile;
}

/** Always has a value: the profile is stored at sign-in. */
export function useProfile(): Profile {
  const account = useAccount();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => fetchProfile(account),
    initialData: () => getStoredProfile(account),
    staleTime: Infinity,
    meta: { isTransient: true },
  }).data;
}

export const profileModule: AccountModule = {
  start(account) {
    setTimeZone(getStoredProfile(account).organization.timeZone);
    return useAppearanceStore.subscribe((appearance, previous) => {
      if (appearance.language !== previous.language) {
        // The server renders some text, such as Activity items, in the request's language.
        invalidateServerData(account.queryClient);
      }
    });
  },
};
