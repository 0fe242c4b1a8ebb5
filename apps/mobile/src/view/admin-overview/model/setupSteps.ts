import type { LocalizedText } from '@qamariya/contracts/language';
import type { SetupStep } from '@qamariya/contracts/settings';

interface SetupLink {
  path: string;
  title: LocalizedText;
  /** Says what depends on the step. */
  hint: LocalizedText;
}

export const SETUP_LINKS: Record<SetupStep, SetupLink> = {
  branches: {
    path: '/admin/settings/branches',
    title: { en: 'Add a branch', ar: 'أضف فرعاً' },
    hint: { en: 'Cash is deposited and paid out there', ar: 'فيه يُودَع النقد ويُصرف' },
  },
  rates: {
    path: '/admin/settings/rates',
    title: { en: 'Publish today’s rates', ar: 'انشر أسعار اليوم' },
    hint: { en: 'Exchange is paused until you do', ar: 'المصارفة متوقفة حتى تنشرها' },
  },
  operators: {
    path: '/admin/customers',
    title: { en: 'Appoint a second operator', ar: 'عيّن موظفاً ثانياً' },
    hint: {
      en: 'Large deposits need two. Give a verified colleague the role',
      ar: 'الإيداعات الكبيرة تحتاج إلى اثنين. امنح الصلاحية لزميل موثّق',
    },
  },
  contacts: {
    path: '/admin/settings/contacts',
    title: { en: 'Add the company’s contacts', ar: 'أضف بيانات التواصل' },
    hint: { en: 'They appear on the Help screen', ar: 'تظهر للعملاء في شاشة المساعدة' },
  },
  biller: {
    path: '/admin/settings/providers',
    title: { en: 'Have a biller connected', ar: 'اطلب ربط خدمة السداد' },
    hint: {
      en: 'Bills and bundles need one. Ask whoever runs the server',
      ar: 'تحتاجها الفواتير والباقات، ويربطها مسؤول الخادم',
    },
  },
  bundles: {
    path: '/admin/settings/bundles',
    title: { en: 'Add bundles', ar: 'أضف الباقات' },
    hint: { en: 'None is on sale yet', ar: 'لا توجد باقات للبيع بعد' },
  },
  partners: {
    path: '/admin/settings/partners',
    title: { en: 'Add a partner', ar: 'أضف شريكاً' },
    hint: {
      en: 'Remittances abroad go through partners',
      ar: 'الحوالات إلى الخارج تمر عبر الشركاء',
    },
  },
  routes: {
    path: '/admin/settings/routes',
    title: { en: 'Open a delivery route', ar: 'افتح خط توصيل' },
    hint: { en: 'Buyers cannot order without one', ar: 'لا يمكن الطلب من المتجر بدونه' },
  },
  categories: {
    path: '/admin/settings/categories',
    title: { en: 'Add store categories', ar: 'أضف تصنيفات المتجر' },
    hint: { en: 'They help buyers find products', ar: 'تساعد المشترين في الوصول إلى المنتجات' },
  },
};
