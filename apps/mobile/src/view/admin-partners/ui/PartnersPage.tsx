import { isolateLtr } from '@qamariya/contracts/language';
import { formatBasisPoints } from '@qamariya/contracts/money';
import { partnerEndpoints } from '@qamariya/contracts/partners';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { RecordEditor } from '~/widget/record-editor';

import { useMessages } from '../model/messages';
import { PartnerForm } from './PartnerForm';

export function PartnersPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const partners = useEndpointQuery(partnerEndpoints.listAll, {});

  return (
    <RecordEditor
      title={t('title')}
      addLabel={t('add')}
      query={partners}
      getRow={({ id, name, feeBasisPoints, countries, apiUrl, active }) => ({
        id,
        icon: Globe,
        title: name[language],
        subtitle: [
          isolateLtr(formatBasisPoints(feeBasisPoints)),
          t('countryCount', { count: countries.length }),
          t(apiUrl === null ? 'manual' : 'connected'),
        ].join(' · '),
        isInactive: !active,
      })}
      renderForm={(partner) => <PartnerForm partner={partner} />}
    />
  );
}
