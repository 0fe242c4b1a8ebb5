import type { Country } from '@qamariya/contracts/geography';
import { calculateFee, type Money } from '@qamariya/contracts/money';
import { partnerEndpoints } from '@qamariya/contracts/partners';
import {
  OWN_NETWORK_COUNTRY,
  remittanceEndpoints,
  type Tariff,
} from '@qamariya/contracts/remittances';

import { useRemittanceLabels } from '~/entity/remittance';
import { useEndpointQuery } from '~/shared/api';
import { useCountries } from '~/shared/form';

import { useMessages } from './messages';

/** The own network or a partner. */
export interface Network {
  partnerId: string | null;
  name: string;
  /** A short phrase on how the receiver gets the money. */
  payout: string;
  countries: string[];
  feeBasisPoints: number;
  minimumFees?: Tariff['minimumFees'];
}

/** A country with the networks that serve it: the own network first, then partners by fee. */
export interface Destination extends Country {
  networks: [Network, ...Network[]];
}

interface DestinationsQuery {
  data: Destination[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function calculateNetworkFee(network: Network, { amount, currency }: Money): number {
  if (amount === 0) return 0;
  return calculateFee(amount, network.feeBasisPoints, network.minimumFees?.[currency] ?? 0);
}

function listDestinations(countries: Country[], networks: Network[]): Destination[] {
  return countries.flatMap((country): Destination[] => {
    const [first, ...rest] = networks.filter((network) => network.countries.includes(country.code));
    return first ? [{ ...country, networks: [first, ...rest] }] : [];
  });
}

export function useDestinations(): DestinationsQuery {
  const t = useMessages();
  const getLabel = useRemittanceLabels();
  const tariff = useEndpointQuery(remittanceEndpoints.getTariff, {}, { persist: true });
  const partners = useEndpointQuery(partnerEndpoints.list, {}, { persist: true });
  const countries = useCountries();
  const status = {
    error: tariff.error ?? partners.error ?? countries.error,
    refetch: () => Promise.all([tariff.refetch(), partners.refetch(), countries.refetch()]),
  };
  if (!tariff.data || !partners.data || !countries.data) return { ...status, data: undefined };

  const ownNetwork = {
    partnerId: null,
    name: getLabel('ownNetwork'),
    payout: t('readyAtOnce'),
    countries: [OWN_NETWORK_COUNTRY],
    ...tariff.data,
  };
  const partnerNetworks = partners.data.items
    .map((partner) => ({ ...partner, partnerId: partner.id, payout: t('collectedInCash') }))
    .sort((first, second) => first.feeBasisPoints - second.feeBasisPoints);
  return {
    ...status,
    data: listDestinations(countries.data.items, [ownNetwork, ...partnerNetworks]),
  };
}
