import { useQuery } from '@tanstack/react-query';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { describeSignInError, signInText } from '@/i18n/account';
import type { IdentityProvider } from '@/services/api/apiTypes';
import type { Services } from '@/services/services';
import { AppText, Button, LoadingState } from '@/ui/components';
import { showError } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { MIN_TOUCH_TARGET, radii, useTheme } from '@/ui/theme';

import { useCompleteSignIn } from './useCompleteSignIn';

async function listUsableProviders({ api, platformSignIn }: Services): Promise<IdentityProvider[]> {
  const [serverProviders, deviceProviders] = await Promise.all([
    api.listIdentityProviders(),
    platformSignIn.listProviders(),
  ]);
  return deviceProviders.filter((provider) => serverProviders.includes(provider));
}

/** Offers the providers that both the server and this build are configured for. */
export function ProviderButtons(): ReactElement | null {
  const services = useServices();
  const { isDark } = useTheme();
  const completeSignIn = useCompleteSignIn();
  const { data: providers = [] } = useQuery({
    queryKey: ['identityProviders'],
    queryFn: () => listUsableProviders(services),
  });

  const signIn = useAsyncAction(
    async (provider: IdentityProvider) => {
      const nonce = services.random.createToken();
      const idToken = await services.platformSignIn.requestIdToken(provider, nonce);
      if (idToken === undefined) return;
      await completeSignIn(await services.api.signInWithIdentity({ provider, idToken, nonce }));
    },
    (error) => showError(error, describeSignInError(error)),
  );

  if (signIn.isRunning) return <LoadingState label={signInText.signingIn} />;
  if (providers.length === 0) return null;
  return (
    <>
      <AppText variant="secondary" style={styles.separator}>
        {signInText.providerSeparator}
      </AppText>
      {providers.includes('apple') && (
        <AppleAuthenticationButton
          accessibilityLabel={signInText.continueWithApple}
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={
            isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
          }
          cornerRadius={radii.control}
          style={styles.appleButton}
          onPress={() => signIn.run('apple')}
        />
      )}
      {providers.includes('google') && (
        <Button
          variant="secondary"
          label={signInText.continueWithGoogle}
          onPress={() => signIn.run('google')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { textAlign: 'center' },
  appleButton: { height: MIN_TOUCH_TARGET },
});
