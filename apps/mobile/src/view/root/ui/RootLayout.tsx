import { LocaleProvider, Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { useReportSender } from '~/entity/courier';
import { PaymentRecoverySheet, PinSheet } from '~/entity/payment';
import { ApiProvider } from '~/shared/api';
import { startCrashReports } from '~/shared/crash-reports';
import { useIsRtl } from '~/shared/i18n';
import { InputProvider } from '~/shared/keyboard';
import { useSessionUser } from '~/shared/session';
import { deleteTemporaryFiles } from '~/shared/temporary-files';
import { STACK_OPTIONS } from '~/shared/theme';
import { ConfirmationSheet, DirectionView, ToastHost } from '~/shared/ui';

import { useIsAppReady } from '../model/useIsAppReady';
import { usePushMessages } from '../model/usePushMessages';
import { NoticeWatcher } from './NoticeWatcher';

void preventAutoHideAsync();
startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

export function RootLayout(): ReactNode {
  const isReady = useIsAppReady();
  const isSignedOut = useSessionUser() === null;
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  usePushMessages();
  useReportSender();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  // The previous run may have ended with an identity file on screen.
  useEffect(() => deleteTemporaryFiles(), []);

  if (!isReady) return null;
  return (
    <InputProvider>
      <ApiProvider>
        <LocaleProvider direction={direction}>
          <DirectionView direction={direction} className="flex-1 bg-white">
            <StatusBar style="dark" />
            <Stack screenOptions={STACK_OPTIONS}>
              <Stack.Screen name="(tabs)" />
              <Stack.Protected guard={isSignedOut}>
                <Stack.Screen name="welcome" />
              </Stack.Protected>
              {/* A swipe that a form of the nested stack refuses would close that whole stack. */}
              <Stack.Screen name="admin" options={{ gestureEnabled: false }} />
            </Stack>
            {!isSignedOut && <NoticeWatcher />}
            <PaymentRecoverySheet />
            <PinSheet />
            <ConfirmationSheet />
            <ToastHost />
          </DirectionView>
        </LocaleProvider>
      </ApiProvider>
    </InputProvider>
  );
}
