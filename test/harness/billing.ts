import { billEndpoints, bundleEndpoints } from '@qamariya/contracts/billing';
import { exchangeEndpoints } from '@qamariya/contracts/exchange';

/** Pays 1,000 YER to a Yemen Mobile number unless `overrides` say otherwise. */
export function payBill(account, overrides = {}, options = {}) {
  const body = {
    provider: 'yemen-mobile',
    accountNo: '771234567',
    amount: 1000,
    pinDigest: account.pinDigest,
    ...overrides,
  };
  return account.call(billEndpoints.payBill, { body, ...options });
}

/** Buys the cheapest Yemen Mobile bundle, which costs 600 YER, unless `overrides` say otherwise. */
export async function buyBundle(account, overrides = {}) {
  const { items } = await account.call(bundleEndpoints.list, {
    query: { operator: 'yemen-mobile' },
  });
  const body = {
    bundleId: items[0]?.id,
    number: '771234567',
    pinDigest: account.pinDigest,
    ...overrides,
  };
  return account.call(billEndpoints.buyBundle, { body });
}

export function requestQuote(account, fromAmount, fromCurrency, toCurrency) {
  return account.call(exchangeEndpoints.createQuote, {
    body: { fromAmount, fromCurrency, toCurrency },
  });
}

export function acceptQuote(account, { quoteToken }, options = {}) {
  const body = { quoteToken, pinDigest: account.pinDigest };
  return account.call(exchangeEndpoints.create, { body, ...options });
}
