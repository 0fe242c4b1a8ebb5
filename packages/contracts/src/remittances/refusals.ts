import { defineRefusal } from '../http';

export const remittanceRefusals = {
  codeNotFound: defineRefusal('code_not_found', 404, {
    en: 'Code not found',
    ar: 'رقم الحوالة غير موجود',
  }),
  senderNameMismatch: defineRefusal('sender_name_mismatch', 422, {
    en: 'This is not the sender’s name. Enter their first name and at least one more',
    ar: 'اسم المرسل غير مطابق. اكتب اسمه الأول واسماً آخر على الأقل',
  }),
  alreadyPaid: defineRefusal('already_paid', 409, {
    en: 'Already paid',
    ar: 'سبق صرف هذه الحوالة',
  }),
  alreadyCancelled: defineRefusal('remittance_cancelled', 409, {
    en: 'This remittance was cancelled and returned to its sender',
    ar: 'أُلغيت هذه الحوالة وأُعيدت إلى مرسلها',
  }),
  paidOutByPartner: defineRefusal('paid_out_by_partner', 422, {
    en: 'This remittance is collected from the exchange company that it was sent through',
    ar: 'تُستلم هذه الحوالة من شركة الصرافة التي أُرسلت عبرها',
  }),
  countryNotServed: defineRefusal('country_not_served', 422, {
    en: 'This network does not send to that country now. Choose another',
    ar: 'هذه الشبكة لا ترسل إلى تلك الدولة حالياً. اختر شبكة أخرى',
  }),
};
