import { isolateLtr } from '@qamariya/contracts/language';
import { calculateAge, getAdenDate } from '@qamariya/contracts/time';
import { type Application, DOCUMENT_TYPE_NAMES } from '@qamariya/contracts/verification';
import type { ReactNode } from 'react';

import { useCountries } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Card, DetailRow } from '~/shared/ui';

import { useMessages } from '../model/messages';

const DATE_PATTERN = 'D MMMM YYYY';

/** The typed details of an application. `children` adds rows. */
export function ApplicationDetails({
  application,
  children,
}: {
  application: Partial<Application>;
  children?: ReactNode;
}): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const countries = useCountries().data?.items;
  const {
    fullName,
    dob,
    documentType,
    documentNumber,
    documentExpiry,
    nationality,
    country,
    address,
  } = application;
  const getCountryName = (countryCode?: string | null): string | undefined =>
    countries?.find(({ code }) => code === countryCode)?.name;

  const rows = [
    { label: t('fullName'), value: fullName },
    {
      label: t('dob'),
      value:
        dob && `${formatDate(dob, DATE_PATTERN)} (${calculateAge(dob, getAdenDate(new Date()))})`,
    },
    {
      label: documentType && DOCUMENT_TYPE_NAMES[documentType][language],
      value: documentNumber && isolateLtr(documentNumber),
    },
    { label: t('expiry'), value: documentExpiry && formatDate(documentExpiry, DATE_PATTERN) },
    { label: t('nationality'), value: getCountryName(nationality) },
    { label: t('country'), value: getCountryName(country) },
    { label: t('address'), value: address },
  ];
  return (
    <Card>
      {rows.map(({ label, value }) =>
        label && value ? (
          <DetailRow key={label} label={label}>
            {value}
          </DetailRow>
        ) : null
      )}
      {children}
    </Card>
  );
}
