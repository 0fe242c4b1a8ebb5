import { type AdCaseDetails, adEndpoints, adQueue } from '@qamariya/contracts/ads';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { AdCard, AdStatusBadge, AdTerms, openAdTarget, useAdMessages } from '~/entity/ad';
import { useEndpointMutation } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { defineMessages, useLanguage } from '~/shared/i18n';
import {
  Button,
  Card,
  DetailRow,
  ListRow,
  Section,
  Touchable,
  useCommonMessages,
} from '~/shared/ui';
import { ReviewQueue } from '~/widget/review-queue';

const useMessages = defineMessages({
  search: { en: 'Title or company', ar: 'العنوان أو اسم الشركة' },
  preview: { en: 'As customers see it', ar: 'كما يراه العملاء' },
  governorate: { en: 'Governorate', ar: 'المحافظة' },
  advertiser: { en: 'Account holder', ar: 'صاحب الحساب' },
  remove: { en: 'Take the ad down', ar: 'إيقاف الإعلان' },
  removeHint: {
    en: 'The advertiser will read this and get the unspent budget back.',
    ar: 'سيصل السبب إلى المعلن، ويعود إليه باقي الميزانية.',
  },
});

function AdCase({ ad, company, advertiserName }: AdCaseDetails): ReactNode {
  const t = useMessages();
  const adText = useAdMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const [isRemoving, setIsRemoving] = useState(false);
  const removal = useEndpointMutation(adEndpoints.remove, {
    onSuccess: () => setIsRemoving(false),
  });

  return (
    <>
      <Section title={t('preview')}>
        <Touchable className="max-w-[440px]" onPress={() => openAdTarget(ad.target)}>
          <AdCard ad={ad} />
        </Touchable>
      </Section>
      {ad.status !== 'pending' && (
        <DetailRow label={common('status')}>
          <AdStatusBadge ad={ad} />
        </DetailRow>
      )}
      <AdTerms ad={ad} />
      {company && (
        <Card>
          <DetailRow label={adText('companyName')}>{company.name}</DetailRow>
          <DetailRow label={adText('registrationNumber')}>{company.registrationNumber}</DetailRow>
          <DetailRow label={t('governorate')}>
            {GOVERNORATE_NAMES[company.governorate][language]}
          </DetailRow>
        </Card>
      )}
      <ListRow
        icon={UserRound}
        title={advertiserName}
        subtitle={t('advertiser')}
        onPress={() => router.push(`/admin/customers?customer=${ad.advertiserId}`)}
      />
      {ad.actions.includes('remove') && (
        <Button label={t('remove')} variant="danger" onPress={() => setIsRemoving(true)} />
      )}
      {isRemoving && (
        <ReasonSheet
          title={t('remove')}
          hint={t('removeHint')}
          confirmLabel={common('confirm')}
          action={removal}
          onSubmit={(reason) => removal.mutate({ params: { id: ad.id }, body: { reason } })}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

export function AdminAdsPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={adQueue}
      icon={Megaphone}
      searchLabel={t('search')}
      renderDetails={({ details }) => <AdCase {...details} />}
    />
  );
}
