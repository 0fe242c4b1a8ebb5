import { coverageEndpoints, type ManagedRoute } from '@qamariya/contracts/coverage';
import { type Governorate, GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useState } from 'react';

import { useCoverageMessages } from '~/entity/coverage';
import { useEndpointQuery } from '~/shared/api';
import { GovernorateField } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { useCommonMessages, useLeaveGuard } from '~/shared/ui';
import { RecordEditor } from '~/widget/record-editor';

import { useMessages } from '../model/messages';
import { RouteForm } from './RouteForm';

export function AdminRoutesPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const coverage = useCoverageMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const guardLeave = useLeaveGuard();
  const [origin, setOrigin] = useState<Governorate>('YE-SA');
  const routes = useEndpointQuery(coverageEndpoints.listManaged, { query: { origin } });

  function describeTerms({ active, fee, usualDays }: ManagedRoute): string {
    if (!active) return t('notServed');
    return `${fee === 0 ? common('free') : formatMoney(fee)} · ${coverage('usualDays', { count: usualDays })}`;
  }

  return (
    <RecordEditor
      title={t('title')}
      query={routes}
      header={
        <GovernorateField
          label={t('origin')}
          value={origin}
          onChange={(newOrigin) => void guardLeave(() => setOrigin(newOrigin))}
        />
      }
      getRow={(route) => ({
        id: `${route.origin}_${route.destination}`,
        icon: Truck,
        title: GOVERNORATE_NAMES[route.destination][language],
        subtitle: describeTerms(route),
        isInactive: !route.active,
      })}
      renderForm={(route) => route && <RouteForm route={route} />}
    />
  );
}
