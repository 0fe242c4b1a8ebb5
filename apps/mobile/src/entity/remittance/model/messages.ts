import { defineMessages } from '~/shared/i18n';

/** The names of a remittance's fields. */
export const useRemittanceLabels = defineMessages({
  trackingCode: { en: 'Tracking code', ar: 'رقم الحوالة' },
  sender: { en: 'Sender', ar: 'المرسل' },
  senderName: { en: 'Sender’s name', ar: 'اسم المرسل' },
  receiver: { en: 'Receiver', ar: 'المستلم' },
  receiverName: { en: 'Receiver’s name', ar: 'اسم المستلم' },
  receiverPhone: { en: 'Receiver’s phone', ar: 'هاتف المستلم' },
  country: { en: 'Country', ar: 'الدولة' },
  network: { en: 'Network', ar: 'الشبكة' },
  ownNetwork: { en: 'Qamariya network', ar: 'شبكة قمرية' },
  partnerReference: { en: 'Partner’s reference', ar: 'الرقم لدى الشريك' },
  purpose: { en: 'Purpose', ar: 'الغرض' },
});

export const useMessages = defineMessages({
  qrCode: { en: 'QR code of the remittance', ar: 'رمز QR للحوالة' },
  copyCode: { en: 'Copy the code', ar: 'نسخ رقم الحوالة' },
  created: { en: 'Created', ar: 'أُنشئت الحوالة' },
  sent: { en: 'Sent to the partner', ar: 'أُرسلت إلى شركة الصرافة' },
  available: { en: 'Ready to collect', ar: 'جاهزة للاستلام' },
  paid: { en: 'Collected', ar: 'تم الاستلام' },
  cancelRequested: { en: 'Cancellation requested', ar: 'طُلب إلغاؤها' },
  cancelled: { en: 'Cancelled and refunded', ar: 'أُلغيت وأُعيد المبلغ' },
  failed: { en: 'Not delivered, and refunded', ar: 'تعذّر تسليمها وأُعيد المبلغ' },
  expired: { en: 'Expired and refunded', ar: 'انتهت مهلتها وأُعيد المبلغ' },
});
