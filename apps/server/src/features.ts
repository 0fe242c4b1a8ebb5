import { createActivityFeature } from '#modules/activity';
import { adsFeature } from '#modules/ads';
import { auditFeature } from '#modules/audit';
import { createBackOfficeFeature } from '#modules/back-office';
import { billingFeature } from '#modules/billing';
import { createBooksFeature, dayTotalsFeature } from '#modules/books';
import { branchesFeature } from '#modules/branches';
import { cashDeskFeature } from '#modules/cash-desk';
import { catalogFeature } from '#modules/catalog';
import { coverageFeature } from '#modules/coverage';
import { deliveryFeature } from '#modules/delivery';
import { exchangeFeature } from '#modules/exchange';
import { geographyFeature } from '#modules/geography';
import { identityFeature } from '#modules/identity';
import { ledgerFeature } from '#modules/ledger';
import { mediaFeature } from '#modules/media';
import { noticesFeature } from '#modules/notices';
import { ordersFeature } from '#modules/orders';
import { partnerNetworkFeature } from '#modules/partner-network';
import { partnersFeature } from '#modules/partners';
import { createPrivacyFeature } from '#modules/privacy';
import { createQueuesFeature } from '#modules/queues';
import { ratesFeature } from '#modules/rates';
import { recoveryFeature } from '#modules/recovery';
import { refundsFeature } from '#modules/refunds';
import { registrationFeature } from '#modules/registration';
import { remittancesFeature } from '#modules/remittances';
import { reviewsFeature } from '#modules/reviews';
import { settingsFeature } from '#modules/settings';
import { createSystemFeature } from '#modules/system';
import { transfersFeature } from '#modules/transfers';
import { verificationFeature } from '#modules/verification';
import type { Feature } from '#platform';

const domainFeatures: Feature[] = [
  adsFeature,
  auditFeature,
  billingFeature,
  branchesFeature,
  cashDeskFeature,
  catalogFeature,
  coverageFeature,
  dayTotalsFeature,
  deliveryFeature,
  exchangeFeature,
  geographyFeature,
  identityFeature,
  ledgerFeature,
  mediaFeature,
  noticesFeature,
  ordersFeature,
  partnerNetworkFeature,
  partnersFeature,
  ratesFeature,
  recoveryFeature,
  refundsFeature,
  registrationFeature,
  remittancesFeature,
  reviewsFeature,
  settingsFeature,
  transfersFeature,
  verificationFeature,
];

const privacyFeature = createPrivacyFeature(domainFeatures);
const declaringFeatures = [...domainFeatures, privacyFeature];

const apiFeatures: Feature[] = [
  ...declaringFeatures,
  // These aggregate what the other features declare.
  createActivityFeature(declaringFeatures),
  createBackOfficeFeature(declaringFeatures),
  createBooksFeature(declaringFeatures),
  createQueuesFeature(declaringFeatures),
];

export const features: Feature[] = [...apiFeatures, createSystemFeature(apiFeatures)];
