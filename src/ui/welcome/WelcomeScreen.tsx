import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreferences } from '@/hooks/usePreferences';
import { welcomeText } from '@/i18n/welcome';
import { AppText, BottomBar, Button, Screen } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { routes } from '@/ui/navigation/routes';
import { LabelId } from '@/ui/records';
import { spacing } from '@/ui/theme';

import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen(): ReactElement {
  const { hasCompletedWelcome, savePreferences } = usePreferences();
  const completeWelcome = useAsyncAction(() => savePreferences({ hasCompletedWelcome: true }));
  if (hasCompletedWelcome) return <Redirect href={routes.units()} />;

  return (
    <Screen
      header="none"
      footer={
        <BottomBar>
          <View style={styles.actions}>
            <Button label={welcomeText.continueSignedOut} onPress={completeWelcome.run} />
            <Button
              variant="secondary"
              label={welcomeText.signIn}
              onPress={() => router.navigate(routes.signIn())}
            />
          </View>
        </BottomBar>
      }
    >
      <View style={styles.content}>
        <LabelId size="large" text={welcomeText.appName} />
        <WelcomeIllustration />
        <View style={styles.introduction}>
          <AppText role="heading" variant="title" style={styles.centeredText}>
            {welcomeText.title}
          </AppText>
          <AppText color="textSecondary" style={styles.centeredText}>
            {welcomeText.message}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xl,
  },
  introduction: { maxWidth: 420, gap: spacing.sm },
  centeredText: { textAlign: 'center' },
  actions: { gap: spacing.sm },
});
