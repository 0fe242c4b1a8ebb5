import { isolateText } from '@qamariya/contracts/language';
import type { ShopDashboard } from '@qamariya/contracts/orders';
import type { Refund } from '@qamariya/contracts/refunds';
import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useOrderMessages } from '~/entity/order';
import { useProductMessages } from '~/entity/product';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { Amount, ListRow, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

const MANAGEMENT_LINKS = [
  { label: 'allOrders', icon: Package, path: '/shop/orders' },
  { label: 'sales', icon: ReceiptText, path: '/shop/sales' },
  { label: 'products', icon: Boxes, path: '/shop/products' },
  { label: 'reviews', icon: Star, path: '/shop/reviews' },
  { label: 'settings', icon: Settings, path: '/shop/settings' },
] as const;

export function RefundRequests({ refunds }: { refunds: readonly Refund[] }): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  if (refunds.length === 0) return null;
  return (
    <Section title={t('refundRequests')}>
      {refunds.map(({ id, orderId, orderNumber, status, amount }) => (
        <ListRow
          key={id}
          icon={Undo}
          tone={status === 'requested' ? 'amber' : 'sky'}
          title={orderText('order', { number: orderNumber })}
          subtitle={status === 'requested' ? t('requested') : t('disputed')}
          trailing={<Amount amount={amount} />}
          onPress={() => router.push(`/orders/${orderId}`)}
        />
      ))}
    </Section>
  );
}

interface ProductSectionProps {
  title: string;
  products: { productId: string; title: string; photo: string | null; subtitle: string }[];
}

function ProductSection({ title, products }: ProductSectionProps): ReactNode {
  const language = useLanguage();
  if (products.length === 0) return null;
  return (
    <Section title={title}>
      {products.map((product) => (
        <ListRow
          key={product.productId}
          leading={<Photo id={product.photo} className="h-11 w-11 rounded-xl" />}
          title={isolateText(product.title, language)}
          subtitle={product.subtitle}
          onPress={() => router.push(`/shop/products/${product.productId}`)}
        />
      ))}
    </Section>
  );
}

export function ProductSections({ dashboard }: { dashboard: ShopDashboard }): ReactNode {
  const t = useMessages();
  const productText = useProductMessages();
  const { formatMoney } = useFormatters();
  return (
    <>
      <ProductSection
        title={t('bestSellers')}
        products={dashboard.bestSellers.map((product) => ({
          ...product,
          subtitle: `${t('sold', { count: product.qty })} · ${formatMoney(product.amount)}`,
        }))}
      />
      <ProductSection
        title={t('lowStock')}
        products={dashboard.lowStock.map((product) => ({
          ...product,
          subtitle: productText(product.stock === 0 ? 'outOfStock' : 'unitsLeft', {
            count: product.stock,
          }),
        }))}
      />
    </>
  );
}

export function ManagementLinks(): ReactNode {
  const t = useMessages();
  return (
    <Section title={t('manage')}>
      {MANAGEMENT_LINKS.map(({ label, icon, path }) => (
        <ListRow key={path} icon={icon} title={t(label)} onPress={() => router.push(path)} />
      ))}
    </Section>
  );
}
