import type { LocalizedText } from '@qamariya/contracts/language';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PackageX from 'lucide-react-native/icons/package-x';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users-round';

import type { IconComponent } from '~/shared/ui';

interface SectionDefinition {
  /** The route is `/admin/<name>`. A section that is a queue has that queue's name. */
  name: string;
  icon: IconComponent;
  title: LocalizedText;
}

export const SECTION_GROUPS: { title: LocalizedText; sections: SectionDefinition[] }[] = [
  {
    title: { en: 'Money', ar: 'الأموال' },
    sections: [
      { name: 'cash-desk', icon: Banknote, title: { en: 'Cash desk', ar: 'الصندوق' } },
      {
        name: 'cash-approvals',
        icon: ClipboardCheck,
        title: { en: 'Cash approvals', ar: 'اعتمادات الصندوق' },
      },
      {
        name: 'partner-remittances',
        icon: Globe,
        title: { en: 'Partner remittances', ar: 'حوالات الشركاء' },
      },
      {
        name: 'pending-bills',
        icon: FileClock,
        title: { en: 'Pending bills', ar: 'الفواتير المعلّقة' },
      },
    ],
  },
  {
    title: { en: 'Accounts', ar: 'الحسابات' },
    sections: [
      { name: 'customers', icon: Users, title: { en: 'Customers', ar: 'العملاء' } },
      { name: 'kyc', icon: IdCard, title: { en: 'Identity', ar: 'توثيق الهوية' } },
      {
        name: 'recoveries',
        icon: KeyRound,
        title: { en: 'Account recovery', ar: 'استعادة الحسابات' },
      },
      { name: 'deletion-requests', icon: Trash, title: { en: 'Deletions', ar: 'طلبات الحذف' } },
    ],
  },
  {
    title: { en: 'Market', ar: 'السوق' },
    sections: [
      { name: 'shops', icon: Store, title: { en: 'Shops', ar: 'المتاجر' } },
      { name: 'orders', icon: ShoppingBag, title: { en: 'Orders', ar: 'طلبات الشراء' } },
      { name: 'reports', icon: Flag, title: { en: 'Reported content', ar: 'البلاغات' } },
      { name: 'refunds', icon: Undo, title: { en: 'Refund disputes', ar: 'نزاعات الاسترداد' } },
      { name: 'ads', icon: Megaphone, title: { en: 'Ads', ar: 'الإعلانات' } },
    ],
  },
  {
    title: { en: 'Delivery', ar: 'التوصيل' },
    sections: [
      { name: 'dispatch', icon: Truck, title: { en: 'Dispatch', ar: 'توزيع الطلبات' } },
      { name: 'couriers', icon: Bike, title: { en: 'Couriers', ar: 'المندوبون' } },
      {
        name: 'delivery-exceptions',
        icon: PackageX,
        title: { en: 'Delivery problems', ar: 'مشكلات التوصيل' },
      },
    ],
  },
  {
    title: { en: 'Company', ar: 'الشركة' },
    sections: [
      { name: 'books', icon: Scale, title: { en: 'Books', ar: 'الدفاتر' } },
      {
        name: 'settings',
        icon: Settings,
        title: { en: 'Rates and settings', ar: 'الأسعار والإعدادات' },
      },
      { name: 'audit', icon: ScrollText, title: { en: 'Audit log', ar: 'سجل الإجراءات' } },
    ],
  },
];
