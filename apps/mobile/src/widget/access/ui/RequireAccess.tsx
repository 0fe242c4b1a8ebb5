import { verificationEndpoints } from '@qamariya/contracts/verification';
import { Redirect, router, useSegments, useUnstableGlobalHref } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useProfileRefresh } from '~/entity/user';
import { useEndpointQuery } from '~/shared/api';
import { goHome } from '~/shared/lib';
import { useSessionUser } from '~/shared/session';
import { Button, EmptyState, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';

type AccessLevel = 'signedIn' | 'verified' | 'operator';

/** Refreshes the profile, so that a recent approval lets the user through. */
function AccessPrompt({ level }: { level: AccessLevel }): ReactNode {
  const t = useMessages();
  useProfileRefresh();
  const verification = useEndpointQuery(
    verificationEndpoints.getStatus,
    {},
    { enabled: level === 'verified' }
  );
  const canVerify = level === 'verified' && verification.data?.stage !== 'in_review';

  return (
    <Screen
      title=""
      footer={
        canVerify ? (
          <Button label={t('verifyAction')} onPress={() => router.replace('/verification')} />
        ) : (
          <Button label={t('goHome')} onPress={goHome} />
        )
      }>
      <View className="grow justify-center">
        {level === 'operator' ? (
          <EmptyState title={t('staffTitle')} />
        ) : (
          <EmptyState
            title={t(canVerify ? 'verifyTitle' : 'inReviewTitle')}
            message={t('verifyMessage')}
          />
        )}
      </View>
    </Screen>
  );
}

/** A tab has no screen to return to, so only other routes pass themselves as `next`. */
function SignInRedirect({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const href = useUnstableGlobalHref();
  const isTab = useSegments()[0] === '(tabs)';
  if (isTab) return <Redirect href={isSignedIn ? '/register' : '/welcome'} />;
  return (
    <Redirect href={{ pathname: isSignedIn ? '/register' : '/sign-in', params: { next: href } }} />
  );
}

/** Shows `children` to a user with the given access. The server enforces the same rules. */
export function RequireAccess({
  level = 'signedIn',
  children,
}: {
  level?: AccessLevel;
  children: ReactNode;
}): ReactNode {
  const user = useSessionUser();
  if (!user || user.fullName === '') return <SignInRedirect isSignedIn={user !== null} />;

  const isAllowed = {
    signedIn: true,
    verified: user.kycStatus === 'verified',
    operator: user.roles.includes('operator'),
  }[level];
  return isAllowed ? children : <AccessPrompt level={level} />;
}
