import { COFFEE, GROCERIES, HONEY } from './food';
import { ELECTRONICS, HOME, SCHOOL } from './household';
import { BEAUTY, CLOTHING } from './personal';
import type { SampleShop } from './types';

export const APPROVED_SHOPS: SampleShop[] = [
  {
    name: 'مناحل الوادي',
    description:
      'عسل بلدي من مناحلنا في دوعن والعصيمات، وبن من مزارع حراز وبني مطر. نفحص كل دفعة قبل تعبئتها.',
    icon: 'honeybee',
    governorate: 'YE-SA',
    district: 'التحرير',
    landmark: 'شارع جمال، بجوار البريد',
    products: { honey: [...HONEY, ...COFFEE] },
  },
  {
    name: 'سبأ للإلكترونيات',
    ownerName: 'وليد عبدالله الحمادي',
    description: 'هواتف وإكسسوارات ومستلزمات الطاقة الشمسية، بضمان المحل.',
    icon: 'high-voltage',
    governorate: 'YE-SA',
    district: 'الوحدة',
    landmark: 'شارع صخر، أمام الجامع',
    products: { electronics: ELECTRONICS },
  },
  {
    name: 'أزياء باب اليمن',
    ownerName: 'بلقيس يحيى الكبسي',
    description: 'ملابس تراثية وعصرية، كثير منها من نسج أسر صنعانية وخياطتها.',
    icon: 'thread',
    governorate: 'YE-SA',
    district: 'صنعاء القديمة',
    landmark: 'سوق الملح، المدخل الأول',
    products: { clothing: CLOTHING },
  },
  {
    name: 'بيت العائلة',
    ownerName: 'جمال محمد العريقي',
    description: 'أدوات منزلية ومستلزمات مدرسية بسعر الجملة.',
    icon: 'house',
    governorate: 'YE-SA',
    district: 'معين',
    landmark: 'شارع هائل، جولة الرويشان',
    products: { home: HOME, school: SCHOOL },
  },
  {
    name: 'عطور كريتر',
    ownerName: 'نوال سعيد باحميش',
    description: 'بخور عدني وعطور نخلطها بأيدينا منذ ثلاثين سنة.',
    icon: 'hibiscus',
    governorate: 'YE-AD',
    district: 'كريتر',
    landmark: 'سوق الطويل',
    products: { beauty: BEAUTY },
  },
  {
    name: 'خيرات الحالمة',
    ownerName: 'عبدالغني أحمد الصلوي',
    description: 'جبن تعزي وبهارات ومحاصيل بلدية من المزارع مباشرة.',
    icon: 'sheaf-of-rice',
    governorate: 'YE-TA',
    district: 'المظفر',
    landmark: 'الباب الكبير، سوق الشنيني',
    products: { food: GROCERIES },
  },
];

export const PENDING_SHOPS: SampleShop[] = [
  {
    name: 'فضيات زبيد',
    ownerName: 'حسن إبراهيم الأهدل',
    description: 'خواتم فضة بالعقيق اليماني وحلي تراثية.',
    icon: 'ring',
    governorate: 'YE-HU',
    district: 'زبيد',
    landmark: 'السوق القديم، جوار جامع الأشاعر',
    products: {},
  },
  {
    name: 'مشتل اللواء الأخضر',
    ownerName: 'سمية عبده البعداني',
    description: 'شتلات بن ونباتات زينة.',
    icon: 'potted-plant',
    governorate: 'YE-IB',
    district: 'الظهار',
    landmark: 'شارع العدين، بعد المحطة',
    products: {},
  },
];
