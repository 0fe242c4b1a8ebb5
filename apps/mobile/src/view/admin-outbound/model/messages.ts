import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  search: { en: 'Code, reference or phone', ar: 'رقم الحوالة أو المرجع أو الهاتف' },
  markSent: { en: 'Mark as sent', ar: 'تأكيد إرسالها للشريك' },
  markAvailable: { en: 'Mark as ready to collect', ar: 'تأكيد جاهزيتها للاستلام' },
  markPaid: { en: 'Mark as paid', ar: 'تأكيد صرفها للمستلم' },
  refund: { en: 'Reject and refund', ar: 'رفض وإعادة المبلغ' },
  confirmCancellation: { en: 'Cancel and refund', ar: 'إلغاء وإعادة المبلغ' },
  acceptPayout: { en: 'Accept as our loss', ar: 'قبول وقيدها خسارة' },
  rejectPayout: { en: 'Reject the claim', ar: 'رفض مطالبة الشريك' },
  cancelRequested: {
    en: 'The sender asked to cancel. Refund only after the partner confirms that it will not pay.',
    ar: 'طلب المرسل الإلغاء. لا تُعد المبلغ إلا بعد أن يؤكد الشريك أنه لن يصرف الحوالة.',
  },
  disputeOpen: {
    en: 'The partner reports paying this after we refunded the sender. Accepting credits the partner at our expense.',
    ar: 'أبلغ الشريك أنه صرف الحوالة بعد أن أعدنا مبلغها إلى المرسل. القبول يقيّد المبلغ للشريك على حسابنا.',
  },
  disputeAccepted: {
    en: 'The partner’s payout after the refund was accepted as our loss.',
    ar: 'قُبل صرف الشريك بعد إعادة المبلغ وقُيّد خسارة علينا.',
  },
  disputeRejected: {
    en: 'The partner’s claim of a payout after the refund was rejected.',
    ar: 'رُفضت مطالبة الشريك بصرفها بعد إعادة المبلغ.',
  },
  acceptFailure: { en: 'Refund the sender', ar: 'إعادة المبلغ للمرسل' },
  rejectFailure: { en: 'Keep it as paid', ar: 'إبقاؤها مصروفة' },
  failureOpen: {
    en: 'This is marked as paid, but the partner reports that it did not pay. Refunding takes the amount back from the partner’s account.',
    ar: 'الحوالة مسجّلة مصروفة، لكن الشريك أبلغ أنه لم يصرفها. إعادة المبلغ تخصمه من حساب الشريك.',
  },
  failureRejected: {
    en: 'The partner’s report that it did not pay was rejected.',
    ar: 'رُفض بلاغ الشريك بأنه لم يصرف الحوالة.',
  },
  tracked: {
    en: 'The partner’s system updates this remittance by itself.',
    ar: 'نظام الشريك يحدّث حالة هذه الحوالة تلقائياً.',
  },
  inbound: { en: 'Inbound remittances', ar: 'الحوالات الواردة' },
  inboundHint: { en: 'Record one, or import a sheet', ar: 'تسجيل حوالة أو استيراد كشف' },
});
