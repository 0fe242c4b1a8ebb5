import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LanguageChoice } from '~/entity/user';
import { defineMessages } from '~/shared/i18n';
import { Button, ListRow, Mark, Screen, Text, useCommonMessages } from '~/shared/ui';

const useMessages = defineMessages({
  tagline: { en: 'Your money, close to your family', ar: 'أموالك أقرب إلى أهلك' },
  remittances: { en: 'Remittances in moments', ar: 'حوالات تصل في لحظات' },
  remittancesHint: { en: 'Inside Yemen and from abroad', ar: 'داخل اليمن ومن الخارج' },
  bills: { en: 'Bills and bundles', ar: 'فواتير وباقات' },
  billsHint: {
    en: 'For every mobile, landline and internet network',
    ar: 'لكل شبكات الجوال والهاتف الثابت والإنترنت',
  },
  market: { en: 'A market at your door', ar: 'سوق يصل إلى بابك' },
  marketHint: { en: 'Pay by wallet or on delivery', ar: 'ادفع من محفظتك أو عند الاستلام' },
  start: { en: 'Sign in or register', ar: 'تسجيل الدخول أو فتح حساب' },
  browse: { en: 'Browse the store', ar: 'تصفّح المتجر' },
});

export function WelcomePage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();

  return (
    <Screen
      footer={
        <>
          <Button label={t('start')} onPress={() => router.push('/sign-in')} />
          <Button label={t('browse')} variant="secondary" onPress={() => router.push('/store')} />
        </>
      }>
      <View className="items-end pt-3">
        <LanguageChoice />
      </View>
      <View className="min-h-56 grow items-center justify-center rounded-3xl bg-brand-900 p-6">
        <Mark width={176} />
        <Text role="heading" variant="display" tone="white" className="mt-3">
          {common('appName')}
        </Text>
        <Text tone="mint" align="center">
          {t('tagline')}
        </Text>
      </View>
      <View>
        <ListRow
          icon={ArrowUpRight}
          tone="brand"
          title={t('remittances')}
          subtitle={t('remittancesHint')}
        />
        <ListRow icon={Wifi} tone="sky" title={t('bills')} subtitle={t('billsHint')} />
        <ListRow icon={ShoppingBag} tone="amber" title={t('market')} subtitle={t('marketHint')} />
      </View>
    </Screen>
  );
}
