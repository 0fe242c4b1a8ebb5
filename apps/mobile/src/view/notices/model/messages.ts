import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Notifications', ar: 'الإشعارات' },
  settings: { en: 'Notification settings', ar: 'إعدادات الإشعارات' },
  unread: { en: 'New', ar: 'جديد' },
  emptyTitle: { en: 'No notifications yet', ar: 'لا توجد إشعارات بعد' },
  emptyMessage: {
    en: 'We will tell you here when money arrives, or when a remittance or an order moves on.',
    ar: 'سنخبرك هنا عند وصول أي مبلغ، وبكل جديد في حوالاتك وطلباتك.',
  },
});
