import { defineMessages } from '~/shared/i18n';
import { requestConfirmation } from '~/shared/ui';

import { signOut } from '../api/profile';

const useMessages = defineMessages({
  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
  question: { en: 'Sign out of this device?', ar: 'تسجيل الخروج من هذا الجهاز؟' },
  message: {
    en: 'You will need a new SMS code and your PIN to sign in again.',
    ar: 'ستحتاج إلى رمز تحقق جديد ورمزك السري للدخول مرة أخرى.',
  },
});

/** Returns a function that signs out if the user confirms. */
export function useSignOutConfirmation(): () => Promise<void> {
  const t = useMessages();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('question'),
      message: t('message'),
      confirmLabel: t('signOut'),
      destructive: true,
    });
    if (isConfirmed) signOut();
  };
}
