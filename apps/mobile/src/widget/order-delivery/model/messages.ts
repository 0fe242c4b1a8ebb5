import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  findingCourier: { en: 'We are finding a courier', ar: 'نبحث عن مندوب لتوصيل الطلب' },
  courierRole: { en: 'Courier · {{vehicle}}', ar: 'مندوب التوصيل · {{vehicle}}' },
  returning: { en: 'The parcel is going back to the shop', ar: 'الطرد في طريق العودة إلى المتجر' },
  refundPending: {
    en: 'Your money returns to your wallet once the shop has it.',
    ar: 'يعود المبلغ إلى محفظتك فور وصوله.',
  },
  cancellationPending: {
    en: 'The order is cancelled once the shop has it.',
    ar: 'يُلغى الطلب فور وصوله.',
  },
  confirmReturn: { en: 'I have the parcel back', ar: 'استلمت الطرد المرتجع' },
  returnQuestion: { en: 'Is the parcel back in your shop?', ar: 'هل عاد الطرد إلى متجرك؟' },
  returnEffect: {
    en: 'The order is cancelled and its goods return to your stock.',
    ar: 'سيُلغى الطلب وتعود منتجاته إلى مخزونك.',
  },
  awaitingConfirmation: {
    en: 'The courier sent a photo of the delivery. It is waiting to be confirmed',
    ar: 'أرسل المندوب صورة للتسليم وهي بانتظار التأكيد',
  },
  proofQuestion: { en: 'Did you receive your order?', ar: 'هل استلمت طلبك؟' },
  proofHint: {
    en: 'The courier sent this photo. The shop is paid when you confirm.',
    ar: 'أرسل المندوب هذه الصورة. يُدفع المبلغ للمتجر عند تأكيدك.',
  },
  received: { en: 'Yes, I have it', ar: 'نعم، استلمته' },
  notReceived: { en: 'It did not arrive', ar: 'لم أستلمه' },
  disputed: {
    en: 'Our staff are looking into it. Your money is still held',
    ar: 'موظفونا يراجعون الأمر، وما زال مبلغك محجوزاً',
  },
  shortfallHint: {
    en: 'You are paid in full as soon as we settle it.',
    ar: 'يصلك مستحقك كاملاً فور تسويته.',
  },
  rateQuestion: { en: 'How was the delivery?', ar: 'كيف كان التوصيل؟' },
  rated: { en: 'Thank you for your rating', ar: 'شكراً لتقييمك' },
  slip: { en: 'Parcel slip', ar: 'ملصق الطرد' },
  slipHint: {
    en: 'Print it, or show it for the courier to scan',
    ar: 'اطبعه أو اعرضه ليمسحه المندوب',
  },
  from: { en: 'From', ar: 'من' },
  to: { en: 'To', ar: 'إلى' },
  payment: { en: 'Payment', ar: 'الدفع' },
  cashOnDelivery: { en: '{{amount}} in cash', ar: '{{amount}} نقداً' },
  print: { en: 'Print', ar: 'طباعة' },
});
