import { type Governorate, GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useState } from 'react';

import { chooseDestination, useDestination } from '~/entity/address';
import { useCoverageMessages, useDeliveryRoutes } from '~/entity/coverage';
import { OptionSheet, useGovernorateOptions } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { ListRow } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function DeliveryRow({ origin }: { origin: Governorate }): ReactNode {
  const t = useMessages();
  const coverageText = useCoverageMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const governorates = useGovernorateOptions();
  const governorate = useDestination();
  const routes = useDeliveryRoutes(governorate).data?.items;
  const route = routes?.find((candidate) => candidate.origin === origin);

  function describeDelivery(): string {
    const destination = GOVERNORATE_NAMES[governorate][language];
    if (!routes) return `${t('destination')} ${destination}`;
    if (!route) return coverageText('notServed', { destination });
    return coverageText(route.fee === 0 ? 'freeDelivery' : 'paidDelivery', {
      destination,
      fee: formatMoney(route.fee),
    });
  }

  return (
    <>
      <ListRow
        icon={Truck}
        tone={routes && !route ? 'ruby' : 'sky'}
        title={describeDelivery()}
        subtitle={
          route ? coverageText('usualDays', { count: route.usualDays }) : t('changeDestination')
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          label={t('destination')}
          options={governorates}
          value={governorate}
          onChange={chooseDestination}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
