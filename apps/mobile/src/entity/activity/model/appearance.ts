import type { ActivityKind } from '@qamariya/contracts/activity';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Repeat from 'lucide-react-native/icons/repeat';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import Undo from 'lucide-react-native/icons/undo-2';
import Wifi from 'lucide-react-native/icons/wifi';

import type { Tone } from '~/shared/theme';
import type { IconComponent } from '~/shared/ui';

/** How each kind of row looks, and the route that it opens. */
export const ACTIVITY_APPEARANCE: Record<
  ActivityKind,
  { icon: IconComponent; tone: Tone; path: string }
> = {
  remittance_sent: { icon: ArrowUpRight, tone: 'brand', path: '/remittances/:refId' },
  remittance_received: { icon: ArrowDownLeft, tone: 'brand', path: '/remittances/:refId' },
  transfer_sent: { icon: ArrowLeftRight, tone: 'brand', path: '/transfers/:refId' },
  transfer_received: { icon: ArrowLeftRight, tone: 'brand', path: '/transfers/:refId' },
  bill: { icon: FileText, tone: 'sky', path: '/bills/:refId' },
  bundle: { icon: Wifi, tone: 'sky', path: '/bundles/:refId' },
  deposit: { icon: Banknote, tone: 'amber', path: '/cash/:refId' },
  deposit_reversal: { icon: Undo, tone: 'amber', path: '/cash/:refId' },
  withdrawal: { icon: Banknote, tone: 'amber', path: '/cash/:refId' },
  exchange_sold: { icon: Repeat, tone: 'brand', path: '/exchange/:refId' },
  exchange_bought: { icon: Repeat, tone: 'brand', path: '/exchange/:refId' },
  purchase: { icon: ShoppingBag, tone: 'amber', path: '/orders/:refId' },
  sale: { icon: Store, tone: 'amber', path: '/orders/:refId' },
  refund_received: { icon: Undo, tone: 'amber', path: '/orders/:refId' },
  refund_paid: { icon: Undo, tone: 'amber', path: '/orders/:refId' },
  debt_payment: { icon: Undo, tone: 'amber', path: '/shop' },
  courier_earning: { icon: Bike, tone: 'sky', path: '/courier/history' },
  courier_hand_in: { icon: Bike, tone: 'sky', path: '/courier/hand-ins/:refId' },
  ad: { icon: Megaphone, tone: 'amber', path: '/ads/:refId' },
};
