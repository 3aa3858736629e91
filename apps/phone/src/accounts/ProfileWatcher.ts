import { getProfile } from '@studio/domain/auth/endpoints';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api/api.ts';
import { queryKeyOf } from '../api/queryKeys.ts';
import { useAccounts } from './hooks.ts';

/** Keeps the saved account's name, role, time zone and clock in step with the server. */
export function ProfileWatcher(): null {
  const api = useApi();
  const accounts = useAccounts();

  useQuery({
    queryKey: queryKeyOf(getProfile, {}),
    async queryFn() {
      const profile = await api.call(getProfile, {});
      await accounts.noteProfile(profile);
      return profile;
    },
  });

  return null;
}
