import type { Job } from '@qamariya/contracts/delivery';
import { isolateText } from '@qamariya/contracts/language';
import Banknote from 'lucide-react-native/icons/banknote';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAddressFormatter } from '~/entity/address';
import { AttemptList, CallButton, useDeliveryMessages } from '~/entity/delivery';
import { defineMessages, useFormatters, useLanguage } from '~/shared/i18n';
import { Amount, Banner, ListRow } from '~/shared/ui';

const useMessages = defineMessages({
  pickedUp: { en: '{{district}} · Picked up: {{time}}', ar: '{{district}} · استُلم {{time}}' },
  cashDue: { en: 'Collect in cash', ar: 'المطلوب نقداً' },
  prepaid: { en: 'Paid by wallet. Collect no cash', ar: 'مدفوع من المحفظة، بلا تحصيل نقدي' },
});

/** The two stops of a job, its attempts and what there is to collect. */
export function JobDetails({ job }: { job: Job }): ReactNode {
  const t = useMessages();
  const deliveryText = useDeliveryMessages();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const formatAddress = useAddressFormatter();
  const { pickup, dropOff, pickedUpAt, stage } = job;
  const isReturning = stage === 'returning';

  return (
    <>
      <View>
        <ListRow
          icon={Store}
          title={job.shopName}
          subtitle={
            pickedUpAt && !isReturning
              ? t('pickedUp', {
                  district: isolateText(pickup.district, language),
                  time: formatRecent(pickedUpAt),
                })
              : formatAddress(pickup)
          }
          trailing={<CallButton phone={pickup.phone} label={deliveryText('callShop')} />}
        />
        <ListRow
          icon={MapPin}
          tone="ruby"
          title={job.buyerName}
          subtitle={formatAddress(dropOff)}
          trailing={<CallButton phone={dropOff.phone} label={deliveryText('callBuyer')} />}
        />
      </View>
      {job.note !== '' && (
        <Banner icon={MessageSquareText} message={isolateText(job.note, language)} />
      )}
      <AttemptList attempts={job.attempts} stage={stage} />
      {!isReturning && job.payMethod === 'cod' && (
        <Banner
          tone="amber"
          icon={Banknote}
          message={t('cashDue')}
          trailing={<Amount amount={job.cashDue} variant="heading" tone="amber" />}
        />
      )}
      {!isReturning && job.payMethod === 'wallet' && (
        <Banner tone="brand" icon={Wallet} message={t('prepaid')} />
      )}
    </>
  );
}
