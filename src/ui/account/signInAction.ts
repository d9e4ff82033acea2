import { router } from 'expo-router';

import { signInText } from '@/i18n/account';
import type { Action } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

export const SIGN_IN_ACTION: Action = {
  label: signInText.title,
  onPress: () => router.navigate(routes.signIn()),
};
