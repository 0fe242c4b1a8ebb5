import { getField, getSheet, pressButton } from './actions';

const selectEnglish = (english) => english;

/** Goes from a product's page to checkout. `selectText(english, arabic)` selects a label. */
export async function startCheckout(page, { qty = 1, selectText = selectEnglish } = {}) {
  for (let count = 1; count < qty; count += 1)
    await pressButton(page, selectText('Increase quantity', 'زيادة الكمية'));
  await pressButton(page, selectText('Add to cart', 'أضف إلى السلة'));
  await pressButton(page, selectText('View cart', 'عرض السلة'));
  await pressButton(page, selectText('Checkout', 'إتمام الطلب'));
}

export async function fillAddress(page, selectText = selectEnglish) {
  await pressButton(page, selectText(/^Governorate/, /^المحافظة/));
  await pressButton(getSheet(page), selectText('Sana’a City', 'أمانة العاصمة'));
  await getField(page, selectText(/^District/, /^المديرية/)).fill('حدة');
  await getField(page, selectText('Street and nearest landmark', 'الشارع وأقرب معلم')).fill(
    'خلف البريد'
  );
}

export async function addAddress(page, selectText = selectEnglish) {
  await pressButton(page, selectText(/^Add an address/, /^إضافة عنوان/));
  await fillAddress(page, selectText);
  await pressButton(page, selectText('Save address', 'حفظ العنوان'));
}
