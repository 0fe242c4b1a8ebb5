import type { Governorate } from '@qamariya/contracts/geography';

import type { CATEGORY_NAMES } from '../../reference-data/categories';

export interface SampleProduct {
  title: string;
  description: string;
  /** The names of Noto emoji, one for each photo. */
  icons: string[];
  price: number;
  previousPrice?: number;
  /** With options, the stock of each. */
  stock: number;
  /** The price of each option by its name. */
  options?: Record<string, number>;
}

export interface SampleShop {
  name: string;
  /** Omitted for the shop of the `trader` test account. */
  ownerName?: string;
  description: string;
  icon: string;
  governorate: Governorate;
  district: string;
  landmark: string;
  products: Partial<Record<keyof typeof CATEGORY_NAMES, SampleProduct[]>>;
}
