import type { BundleKind } from '@qamariya/contracts/billing';
import type { LocalizedText } from '@qamariya/contracts/language';
import { saveBundle } from '@qamariya/server/modules/billing';
import { createId } from '@qamariya/server/platform';

import type { DevServer } from '../dev-server';

interface Offer {
  name: LocalizedText;
  gigabytes?: number;
  minutes?: number;
  price: number;
  days: number;
}

function createHomeOffer(gigabytes: number, price: number): Offer {
  const name = { en: `Home ${gigabytes} GB`, ar: `منزلي ${gigabytes} جيجا` };
  return { name, gigabytes, price, days: 30 };
}

/** Builds a mobile operator's range around its monthly bundle of calls and data. */
function createMobileOffers({ en, ar }: LocalizedText, monthlyPrice: number): Offer[] {
  return [
    {
      name: { en: `${en} Weekly`, ar: `${ar} الأسبوعية` },
      minutes: 100,
      gigabytes: 1,
      price: monthlyPrice / 4,
      days: 7,
    },
    {
      name: { en: `${en} Monthly`, ar: `${ar} الشهرية` },
      minutes: 400,
      gigabytes: 5,
      price: monthlyPrice,
      days: 30,
    },
    {
      name: { en: 'Family Calls', ar: 'اتصال الأهل' },
      minutes: 600,
      price: monthlyPrice / 2,
      days: 30,
    },
    {
      name: { en: 'Net 3 GB', ar: 'نت 3 جيجا' },
      gigabytes: 3,
      price: monthlyPrice - 900,
      days: 10,
    },
    {
      name: { en: 'Net 12 GB', ar: 'نت 12 جيجا' },
      gigabytes: 12,
      price: monthlyPrice * 2,
      days: 30,
    },
  ];
}

/** The offers and prices are made up. The eight providers are built into the server. */
const OFFERS_BY_PROVIDER: Record<string, Offer[]> = {
  'yemen-mobile': createMobileOffers({ en: 'Mazaya', ar: 'مزايا' }, 2400),
  sabafon: createMobileOffers({ en: 'Yabalash', ar: 'يابلاش' }, 2200),
  you: createMobileOffers({ en: 'Smart', ar: 'سمارت' }, 2600),
  y: createMobileOffers({ en: 'Karam', ar: 'كرم' }, 2000),
  'yemen-net': [createHomeOffer(10, 1575), createHomeOffer(24, 3150), createHomeOffer(100, 10_500)],
  'yemen-4g': [createHomeOffer(15, 2400), createHomeOffer(25, 4000), createHomeOffer(60, 8000)],
  'aden-net': [createHomeOffer(20, 3000), createHomeOffer(40, 6000), createHomeOffer(80, 12_000)],
};

function describeOffer({ minutes, gigabytes }: Offer): {
  kind: BundleKind;
  description: LocalizedText;
} {
  const calls = { en: `${minutes} minutes`, ar: `${minutes} دقيقة` };
  const data = { en: `${gigabytes} GB of data`, ar: `${gigabytes} جيجابايت` };
  if (!minutes) return { kind: 'data', description: data };
  if (!gigabytes) return { kind: 'calls', description: calls };
  return {
    kind: 'combo',
    description: { en: `${calls.en} and ${data.en}`, ar: `${calls.ar} و${data.ar}` },
  };
}

export async function loadProviders({ context }: DevServer): Promise<void> {
  for (const [operator, offers] of Object.entries(OFFERS_BY_PROVIDER)) {
    for (const [index, offer] of offers.entries()) {
      await saveBundle(context, {
        ...describeOffer(offer),
        id: createId(),
        operator,
        code: `B${101 + index}`,
        name: offer.name,
        price: offer.price,
        validityDays: offer.days,
        active: true,
      });
    }
  }
}
