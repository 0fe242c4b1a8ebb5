import { getField, getSheet, pressButton } from './actions';

const pickEnglish = (english) => english;

/** Goes from a product's page to checkout. `pick(english, arabic)` selects a label. */
export async function startCheckout(page, { qty = 1, pick = pickEnglish } = {}) {
  for (let count = 1; count < qty; count += 1)
    await pressButton(page, pick('Increase quantity', 'زيادة الكمية'));
  await pressButton(page, pick('Add to cart', 'أضف إلى السلة'));
  await pressButton(page, pick('View cart', 'عرض السلة'));
  await pressButton(page, pick('Checkout', 'إتمام الطلب'));
}

export async function fillAddress(page, pick = pickEnglish) {
  await pressButton(page, pick(/^Governorate/, /^المحافظة/));
  await pressButton(getSheet(page), pick('Sana’a City', 'أمانة العاصمة'));
  await getField(page, pick(/^District/, /^المديرية/)).fill('حدة');
  await getField(page, pick('Street and nearest landmark', 'الشارع وأقرب معلم')).fill('خلف البريد');
}

export async function addAddress(page, pick = pickEnglish) {
  await pressButton(page, pick(/^Add an address/, /^إضافة عنوان/));
  await fillAddress(page, pick);
  await pressButton(page, pick('Save address', 'حفظ العنوان'));
}
