import type { SampleProduct } from './types';

export const HONEY: SampleProduct[] = [
  {
    title: 'عسل سدر دوعني',
    description: 'عسل سدر من وادي دوعن، قطفة الشتاء. غير مسخَّن، ويُعبَّأ في علبة زجاجية محكمة.',
    icons: ['honey-pot', 'honeybee', 'deciduous-tree'],
    price: 11_000,
    stock: 40,
    options: { '250 جم': 11_000, '500 جم': 20_000, '1 كجم': 38_000 },
  },
  {
    title: 'عسل سمر حضرمي، 1 كجم',
    description: 'عسل داكن قوي النكهة من أزهار السمر.',
    icons: ['honeybee', 'honey-pot'],
    price: 18_000,
    previousPrice: 21_000,
    stock: 45,
  },
  {
    title: 'عسل مراعي، 1 كجم',
    description: 'عسل خفيف للفطور وبنت الصحن.',
    icons: ['honey-pot', 'blossom'],
    price: 9000,
    stock: 60,
  },
  {
    title: 'عسل بالمكسرات، 500 جم',
    description: 'عسل مراعي مع اللوز البلدي والحبة السوداء.',
    icons: ['peanuts', 'honey-pot'],
    price: 12_500,
    stock: 3,
  },
  {
    title: 'شمع نحل طبيعي، 200 جم',
    description: 'شمع نقي للعناية بالبشرة وصنع الشموع.',
    icons: ['candle'],
    price: 2500,
    stock: 35,
  },
  {
    title: 'صندوق هدايا عسل وبن',
    description: 'نصف كيلو عسل سدر وربع كيلو بن مطري في صندوق خشبي.',
    icons: ['wrapped-gift', 'honey-pot', 'hot-beverage'],
    price: 24_000,
    previousPrice: 27_500,
    stock: 25,
  },
];

export const COFFEE: SampleProduct[] = [
  {
    title: 'بن حرازي، 500 جم',
    description: 'بن من مدرجات حراز، مجفف تحت الشمس وتحميصه متوسط.',
    icons: ['hot-beverage', 'beans'],
    price: 6500,
    stock: 80,
  },
  {
    title: 'بن مطري حبوب، 1 كجم',
    description: 'حبوب منتقاة باليد من بني مطر.',
    icons: ['beans'],
    price: 14_000,
    stock: 40,
  },
  {
    title: 'قهوة قشر بالزنجبيل',
    description: 'قشر بن مع الزنجبيل والقرفة، 400 جم.',
    icons: ['teacup-without-handle'],
    price: 2200,
    stock: 70,
  },
  {
    title: 'قهوة بيضاني مطحونة',
    description: 'خلطة بالسمسم والذرة والهيل، 500 جم.',
    icons: ['mate'],
    price: 3200,
    stock: 4,
  },
];

export const GROCERIES: SampleProduct[] = [
  {
    title: 'جبن تعزي مدخن',
    description: 'قرص جبن بلدي مدخن على الحطب، نحو 500 جم.',
    icons: ['cheese-wedge'],
    price: 3500,
    stock: 30,
  },
  {
    title: 'زبيب رازقي',
    description: 'زبيب من بني حشيش، مجفف في الظل.',
    icons: ['grapes'],
    price: 3000,
    stock: 40,
    options: { '500 جم': 3000, '1 كجم': 5500 },
  },
  {
    title: 'لوز بلدي، 500 جم',
    description: 'لوز جبلي مقشور من خولان.',
    icons: ['chestnut'],
    price: 7500,
    previousPrice: 8500,
    stock: 25,
  },
  {
    title: 'بسباس أحمر مطحون',
    description: 'حار وبلا إضافات، 250 جم.',
    icons: ['hot-pepper'],
    price: 900,
    stock: 90,
  },
  {
    title: 'سمن بلدي، 1 لتر',
    description: 'سمن بقري مبخَّر على الطريقة التعزية.',
    icons: ['butter'],
    price: 8000,
    stock: 20,
  },
  {
    title: 'مانجو تهامي، سلة 5 كجم',
    description: 'مانجو من مزارع وادي سردد، في موسمه فقط.',
    icons: ['mango'],
    price: 4500,
    stock: 0,
  },
  {
    title: 'كعك تعزي بالحبة السوداء',
    description: 'يُخبز كل صباح. في العلبة 20 حبة.',
    icons: ['cookie'],
    price: 1800,
    stock: 50,
  },
  {
    title: 'ثوم بلدي، 1 كجم',
    description: 'ثوم مجفف قوي الرائحة.',
    icons: ['garlic'],
    price: 1600,
    stock: 60,
  },
];
