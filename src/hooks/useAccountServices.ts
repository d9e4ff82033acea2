import type { AccountServices } from '@/services/auth/accountServices';

import { useSession } from './useSession';

/** For components that an ancestor renders only while an account is signed in. */
export function useAccountServices(): AccountServices {
  const { accountServices } = useSession();
  if (!accountServices) throw new Error('useAccountServices requires a signed-in account');
  return accountServices;
}
