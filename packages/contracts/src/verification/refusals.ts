import { defineRefusal } from '../http';
import { VERIFICATION_ITEM_NAMES, type VerificationItem } from './items';

export const MINIMUM_AGE = 18;

export const verificationRefusals = {
  underage: defineRefusal('underage', 422, {
    en: `You must be ${MINIMUM_AGE} or older to open an account`,
    ar: `يجب ألا يقل عمرك عن ${MINIMUM_AGE} سنة لفتح حساب`,
  }),
  alreadyVerified: defineRefusal('already_verified', 409, {
    en: 'Your identity is already verified',
    ar: 'هويتك موثّقة بالفعل',
  }),
  reviewInProgress: defineRefusal('review_in_progress', 409, {
    en: 'Your documents are being reviewed. Wait for the result',
    ar: 'وثائقك قيد المراجعة. انتظر النتيجة',
  }),
  itemMissing: defineRefusal('item_missing', 422, ({ item }: { item: VerificationItem }) => ({
    en: `Still needed: ${VERIFICATION_ITEM_NAMES[item].en}`,
    ar: `ما زال مطلوباً: ${VERIFICATION_ITEM_NAMES[item].ar}`,
  })),
  itemLocked: defineRefusal('item_locked', 409, ({ item }: { item: VerificationItem }) => ({
    en: `This cannot be changed in this review: ${VERIFICATION_ITEM_NAMES[item].en}`,
    ar: `لا يمكن تعديل هذا البند في هذه المراجعة: ${VERIFICATION_ITEM_NAMES[item].ar}`,
  })),
  caseChanged: defineRefusal('case_changed', 409, {
    en: 'The applicant has just added to this case. Look at it again',
    ar: 'أضاف صاحب الطلب بيانات جديدة للتو. راجع الطلب مرة أخرى',
  }),
};
