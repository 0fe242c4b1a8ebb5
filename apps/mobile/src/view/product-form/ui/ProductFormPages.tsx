import { type OwnProduct, productEndpoints } from '@qamariya/contracts/catalog';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useCategoryOptions } from '~/entity/product';
import { useShopMessages } from '~/entity/shop';
import { useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { Photo } from '~/shared/photo';
import { ErrorBanner, FormLoader } from '~/shared/query';
import {
  Banner,
  IconButton,
  requestConfirmation,
  Screen,
  showToast,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import { ProductForm } from './ProductForm';

function leaveForm(): void {
  goBack('/shop/products');
}

export function NewProductPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const [requestId] = useState(() => randomUUID());
  const creation = useEndpointMutation(productEndpoints.create, {
    onSuccess: () => showToast(common('saved')),
    onDone: leaveForm,
  });
  return (
    <ProductForm
      title={t('add')}
      submitLabel={t('publish')}
      action={creation}
      onSubmit={(body) => creation.mutate({ body: { ...body, requestId } })}
    />
  );
}

function ProductEditor({ product }: { product: OwnProduct }): ReactNode {
  const t = useMessages();
  const shopText = useShopMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const update = useEndpointMutation(productEndpoints.update, {
    onSuccess: () => showToast(common('saved')),
    onDone: leaveForm,
  });
  const archival = useEndpointMutation(productEndpoints.archive, {
    onSuccess: () => showToast(t('deleted')),
    onDone: leaveForm,
  });
  const params = { id: product.id };

  async function archiveProduct(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteQuestion'),
      message: t('deleteHint'),
      confirmLabel: t('delete'),
      destructive: true,
    });
    if (isConfirmed) archival.mutate({ params });
  }

  if (product.removalReason) {
    return (
      <Screen title={product.title}>
        <Banner tone="ruby" title={t('removedTitle')} message={product.removalReason[language]} />
        <Photo id={product.photos[0]} className="aspect-square w-full rounded-2xl opacity-50" />
      </Screen>
    );
  }
  return (
    <ProductForm
      title={t('editTitle')}
      product={product}
      actions={
        product.active && (
          <>
            <IconButton
              icon={Eye}
              label={shopText('viewInStore')}
              onPress={() => router.push(`/products/${product.id}`)}
            />
            <IconButton
              icon={Trash}
              label={t('delete')}
              tone="ruby"
              background="ruby"
              disabled={archival.isPending}
              onPress={archiveProduct}
            />
          </>
        )
      }
      submitLabel={product.active ? common('save') : t('restore')}
      action={update}
      onSubmit={(body) => update.mutate({ params, body: { ...body, active: true } })}>
      <ErrorBanner error={archival.error} />
      {!product.active && <Banner tone="amber" message={t('archivedNotice')} />}
    </ProductForm>
  );
}

export function EditProductPage(): ReactNode {
  const t = useMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(productEndpoints.getMine, { params: { id } });
  // Prefetches for `ProductForm`.
  useCategoryOptions();
  return (
    <FormLoader title={t('editTitle')} query={query}>
      {(product) => <ProductEditor product={product} />}
    </FormLoader>
  );
}
