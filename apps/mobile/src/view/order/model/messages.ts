import type { OrderStatus } from '@qamariya/contracts/orders';

import { defineMessages } from '~/shared/i18n';

export const useBuyerHeadlines = defineMessages<OrderStatus>({
  placed: { en: 'Waiting for the shop', ar: 'طلبك بانتظار قبول المتجر' },
  accepted: { en: 'Your order is being prepared', ar: 'المتجر يجهّز طلبك' },
  ready: { en: 'Your order is ready to go', ar: 'طلبك جاهز للتوصيل' },
  picked_up: { en: 'Your order is on its way', ar: 'طلبك في الطريق إليك' },
  delivered: { en: 'Your order has arrived', ar: 'وصل طلبك' },
  cancelled: { en: 'This order was cancelled', ar: 'تم إلغاء طلبك' },
});

export const useShopHeadlines = defineMessages<OrderStatus>({
  placed: { en: 'New order', ar: 'طلب جديد' },
  accepted: { en: 'Being prepared', ar: 'الطلب قيد التجهيز' },
  ready: { en: 'Waiting for the courier', ar: 'بانتظار المندوب' },
  picked_up: { en: 'Out for delivery', ar: 'خرج الطلب للتوصيل' },
  delivered: { en: 'Order delivered', ar: 'استلم المشتري طلبه' },
  cancelled: { en: 'Order cancelled', ar: 'تم إلغاء الطلب' },
});

export const useStepLabels = defineMessages<OrderStatus | 'returned'>({
  placed: { en: 'Ordered', ar: 'تم الطلب' },
  accepted: { en: 'Accepted by the shop', ar: 'قبله المتجر' },
  ready: { en: 'Ready for delivery', ar: 'جاهز للتوصيل' },
  picked_up: { en: 'With the courier', ar: 'مع المندوب' },
  delivered: { en: 'Delivered', ar: 'تم التسليم' },
  returned: { en: 'Back at the shop', ar: 'العودة إلى المتجر' },
  cancelled: { en: 'Cancelled', ar: 'تم الإلغاء' },
});

export const useMessages = defineMessages({
  title: { en: 'Order', ar: 'الطلب' },
  undeliverable: { en: 'It could not be delivered', ar: 'تعذّر تسليم الطلب' },
  handoverCode: { en: 'Hand-over code', ar: 'رمز التسليم' },
  handoverHint: {
    en: 'Give it to the courier once you have your order',
    ar: 'أعطه للمندوب بعد استلام طلبك',
  },
  acceptDeadline: {
    en: 'Accept it by {{time}}, or it is cancelled automatically.',
    ar: 'اقبل الطلب قبل {{time}} وإلا أُلغي تلقائياً.',
  },
  pickupDeadline: {
    en: 'It is cancelled automatically unless a courier has it by {{time}}.',
    ar: 'يُلغى الطلب تلقائياً إن لم يستلمه المندوب قبل {{time}}.',
  },
  returnedToWallet: { en: '{{total}} is back in your wallet', ar: 'أعدنا {{total}} إلى محفظتك' },
  held: { en: 'Held from your wallet', ar: 'محجوز من محفظتك' },
  paidInCash: { en: 'Paid in cash', ar: 'مدفوع نقداً' },
  note: { en: 'Note for the shop and courier', ar: 'ملاحظة للمتجر والمندوب' },
  callBuyer: { en: 'Call the buyer', ar: 'الاتصال بالمشتري' },
  cancel: { en: 'Cancel order', ar: 'إلغاء الطلب' },
  cancelQuestion: { en: 'Cancel this order?', ar: 'هل تريد إلغاء الطلب؟' },
  cancelRefund: {
    en: '{{total}} returns to your wallet at once.',
    ar: 'يعود {{total}} إلى محفظتك فوراً.',
  },
  orderAgain: { en: 'Order again', ar: 'اطلب مجدداً' },
  review: { en: 'Write a review', ar: 'قيّم المنتجات' },
  requestRefund: { en: 'Something wrong? Ask for a refund', ar: 'في الطلب مشكلة؟ اطلب الاسترداد' },
  refundDeadline: { en: 'Possible until {{time}}', ar: 'متاح حتى {{time}}' },
  awaitingConfirmation: { en: 'Delivery to be confirmed', ar: 'بانتظار تأكيد الاستلام' },
});
