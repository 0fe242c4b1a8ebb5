import type { LocalizedText } from '@qamariya/contracts/language';
import Building from 'lucide-react-native/icons/building';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Tags from 'lucide-react-native/icons/tags';
import Wifi from 'lucide-react-native/icons/wifi';

import type { Tone } from '~/shared/theme';
import type { IconComponent } from '~/shared/ui';

interface EditorLink {
  /** The route is `/admin/settings/<name>`. */
  name: string;
  icon: IconComponent;
  tone: Tone;
  title: LocalizedText;
}

export const EDITOR_LINKS: EditorLink[] = [
  {
    name: 'rates',
    icon: Repeat,
    tone: 'brand',
    title: { en: 'Exchange rates', ar: 'أسعار الصرف' },
  },
  { name: 'partners', icon: Globe, tone: 'brand', title: { en: 'Partners', ar: 'الشركاء' } },
  {
    name: 'providers',
    icon: FileText,
    tone: 'sky',
    title: { en: 'Providers', ar: 'شركات الاتصالات' },
  },
  { name: 'bundles', icon: Wifi, tone: 'sky', title: { en: 'Bundles', ar: 'الباقات' } },
  { name: 'categories', icon: Tags, tone: 'amber', title: { en: 'Categories', ar: 'التصنيفات' } },
  {
    name: 'routes',
    icon: Route,
    tone: 'amber',
    title: { en: 'Delivery routes', ar: 'خطوط التوصيل' },
  },
  { name: 'branches', icon: Building, tone: 'ink', title: { en: 'Branches', ar: 'الفروع' } },
  { name: 'contacts', icon: Phone, tone: 'ink', title: { en: 'Contacts', ar: 'بيانات التواصل' } },
];
