import type { LocalizedText } from '@qamariya/contracts/language';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import ToggleRight from 'lucide-react-native/icons/toggle-right';

import type { IconComponent } from '~/shared/ui';

interface NoticeSection {
  icon: IconComponent;
  title: LocalizedText;
  paragraphs: LocalizedText[];
}

/** A change of substance here needs a new `PRIVACY_NOTICE` version in the contracts. */
export const NOTICE_SECTIONS: NoticeSection[] = [
  {
    icon: IdCard,
    title: { en: 'What we collect, and why', ar: 'ما الذي نجمعه، ولماذا' },
    paragraphs: [
      {
        en: 'Your phone number, name, date of birth, address, ID details, ID photos, selfie and video. We use them to confirm who you are and to recover your account.',
        ar: 'رقم هاتفك واسمك وتاريخ ميلادك وعنوانك، وبيانات هويتك وصورها، وصورة وجهك وفيديو التحقق. نستخدمها للتأكد من هويتك ولاستعادة حسابك.',
      },
      {
        en: 'Your payments, remittances, orders and delivery addresses, and whatever you add as a trader, courier or advertiser. We need them to provide those services.',
        ar: 'مدفوعاتك وحوالاتك وطلباتك وعناوين التوصيل، وما تضيفه بصفتك تاجراً أو مندوباً أو معلناً. نحتاج إليها لتقديم هذه الخدمات.',
      },
      {
        en: 'Your device’s model and system, the app’s version and a random installation number, to warn you of a new sign-in and to prevent fraud. We never read your location or contacts.',
        ar: 'طراز جهازك ونظامه وإصدار التطبيق ورقم تثبيت عشوائي، لننبّهك إلى أي دخول جديد ونمنع الاحتيال. لا نقرأ موقعك ولا جهات اتصالك.',
      },
    ],
  },
  {
    icon: Eye,
    title: { en: 'Who sees it', ar: 'من يطّلع عليها' },
    paragraphs: [
      {
        en: 'Only you and our staff can open your documents. Each time our staff do, it is recorded and you can see when.',
        ar: 'لا يفتح وثائقك إلا أنت وموظفونا. وكل اطّلاع من موظف يُسجَّل وتستطيع معرفة وقته.',
      },
      {
        en: 'A receiver, partner exchange, telecom company, shop or courier gets only what is needed to complete your request. We do not sell your data, and advertisers see totals only.',
        ar: 'لا يصل إلى المستلم أو شركة الصرافة الشريكة أو شركة الاتصالات أو المتجر أو المندوب إلا ما يلزم لتنفيذ طلبك. لا نبيع بياناتك، ولا يرى المعلنون إلا أرقاماً إجمالية.',
      },
      {
        en: 'Crash reports go to a service called Sentry. They hold the error and the app’s version, with no name, number or photo.',
        ar: 'تُرسل تقارير الأعطال إلى خدمة Sentry، وفيها وصف العطل وإصدار التطبيق، بلا اسم أو رقم أو صورة.',
      },
    ],
  },
  {
    icon: Lock,
    title: { en: 'How we protect it', ar: 'كيف نحميها' },
    paragraphs: [
      {
        en: 'Everything travels encrypted. ID numbers, ID photos and videos are also stored encrypted. Nobody can read your PIN, not even us.',
        ar: 'كل بياناتك تنتقل مشفّرة، وأرقام الهويات وصورها والفيديو تُحفظ مشفّرة أيضاً. ولا يستطيع أحد قراءة رمزك السري، حتى نحن.',
      },
    ],
  },
  {
    icon: Clock,
    title: { en: 'How long we keep it', ar: 'مدة الاحتفاظ بها' },
    paragraphs: [
      {
        en: 'Until you delete your account. After that, the amounts and dates of your transactions stay in our books, as the law requires, without your name or number.',
        ar: 'إلى أن تحذف حسابك. وبعدها تبقى مبالغ عملياتك وتواريخها في دفاترنا كما يلزم القانون، دون اسمك أو رقمك.',
      },
    ],
  },
  {
    icon: ToggleRight,
    title: { en: 'Your choices', ar: 'خياراتك' },
    paragraphs: [
      {
        en: 'Under “My data” you can see and download your data, sign out a device and delete your account. Crash reports and ad measurement start switched on, and you can switch them off there.',
        ar: 'من صفحة «بياناتي» تستطيع الاطّلاع على بياناتك وتنزيلها، وإخراج أي جهاز من حسابك، وحذف الحساب. تقارير الأعطال وقياس الإعلانات مفعّلان في البداية، ويمكنك إيقافهما من هناك.',
      },
    ],
  },
];
