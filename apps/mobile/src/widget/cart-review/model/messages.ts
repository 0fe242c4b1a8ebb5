import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  emptyTitle: { en: 'Your cart is empty', ar: 'سلّتك فارغة' },
  emptyMessage: {
    en: 'Add what you like from the store and we will bring it to your door.',
    ar: 'أضف ما يعجبك من المتجر ونوصله إلى باب بيتك.',
  },
  remove: { en: 'Remove {{title}}', ar: 'حذف {{title}}' },
  unavailable: { en: 'No longer on sale', ar: 'لم يعد معروضاً للبيع' },
  own_shop: { en: 'You cannot order from your own shop', ar: 'لا يمكنك الشراء من متجرك' },
  price: {
    en: 'The price changed from {{oldPrice}} to {{newPrice}}',
    ar: 'تغيّر السعر من {{oldPrice}} إلى {{newPrice}}',
  },
  removeLine: { en: 'Remove from the cart', ar: 'احذفه من السلة' },
  acceptQuantity: { en: 'Take what is left', ar: 'أكتفي بالمتوفر' },
  acceptPrice: { en: 'Accept the new price', ar: 'أوافق على السعر الجديد' },
});
