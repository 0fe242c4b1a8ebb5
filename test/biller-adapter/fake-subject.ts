import { FakeBiller } from '../../dev/server/stand-ins/fake-biller';

export default {
  biller: new FakeBiller(),
  /** The same adapter, configured with an address that does not answer. */
  unreachableBiller: Object.assign(new FakeBiller(), { outcome: 'timeout' }),
  prepaidAccount: { provider: 'yemen-mobile', accountNo: '771234560' },
  postpaidAccount: { provider: 'fixed-line', accountNo: '01234567' },
  unknownAccount: { provider: 'yemen-mobile', accountNo: '771404404' },
  topUpAmount: 100,
  /** A bundle that `prepaidAccount` can take. */
  bundle: { code: 'B101', price: 600 },
};
