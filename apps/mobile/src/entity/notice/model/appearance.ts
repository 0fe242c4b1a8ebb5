import type { NoticeKind } from '@qamariya/contracts/notices';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bike from 'lucide-react-native/icons/bike';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Tone } from '~/shared/theme';
import type { IconComponent } from '~/shared/ui';

export const NOTICE_APPEARANCE: Record<NoticeKind, { icon: IconComponent; tone: Tone }> = {
  money: { icon: Wallet, tone: 'brand' },
  remittance: { icon: ArrowUpDown, tone: 'brand' },
  bill: { icon: FileText, tone: 'sky' },
  order: { icon: ShoppingBag, tone: 'amber' },
  job: { icon: Bike, tone: 'sky' },
  shop: { icon: Store, tone: 'amber' },
  ad: { icon: Megaphone, tone: 'amber' },
  account: { icon: BadgeCheck, tone: 'ink' },
  security: { icon: ShieldAlert, tone: 'ruby' },
};
