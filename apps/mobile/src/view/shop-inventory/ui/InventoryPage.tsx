import {
  INVENTORY_FILTERS,
  LOW_STOCK_THRESHOLD,
  type OwnProduct,
  productEndpoints,
} from '@qamariya/contracts/catalog';
import { isolateText } from '@qamariya/contracts/language';
import { router, useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StockBadge } from '~/entity/product';
import { useEndpointList } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { useDebouncedValue } from '~/shared/lib';
import { Photo } from '~/shared/photo';
import { PagedList } from '~/shared/query';
import {
  Badge,
  Button,
  ChipGroup,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  SearchField,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';

function InventoryRow({ product }: { product: OwnProduct }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const describeStock = (label: string, stock: number): string =>
    `${label} · ${t('stockCount', { stock })}`;
  const lines = [
    describeStock(formatMoney(product.price), product.stock),
    ...product.options
      .filter(({ stock }) => stock <= LOW_STOCK_THRESHOLD)
      .map(({ name, stock }) => describeStock(isolateText(name, language), stock)),
  ];

  return (
    <ListRow
      leading={<Photo id={product.photos[0]} className="h-14 w-14 rounded-xl" />}
      title={isolateText(product.title, language)}
      subtitle={lines.join('\n')}
      trailing={
        product.removalReason ? (
          <Badge label={t('removed')} tone="ruby" />
        ) : (
          <StockBadge stock={product.stock} />
        )
      }
      onPress={() => router.push(`/shop/products/${product.id}`)}
    />
  );
}

export function InventoryPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = INVENTORY_FILTERS.find((value) => value === params.filter) ?? 'active';
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const products = useEndpointList(productEndpoints.listMine, { query: { filter, q } });

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton
          icon={FileSpreadsheet}
          label={t('sheetTitle')}
          onPress={() => router.push('/shop/products/sheet')}
        />
      }
      footer={
        <Button label={t('add')} icon={Plus} onPress={() => router.push('/shop/products/new')} />
      }>
      <View className="gap-1 px-5">
        <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
        <ChipGroup
          label={common('status')}
          layout="scroll"
          options={INVENTORY_FILTERS.map((value) => ({ value, label: t(value) }))}
          value={filter}
          onChange={(value) => router.setParams({ filter: value })}
        />
      </View>
      <PagedList
        query={products}
        getKey={(product) => product.id}
        renderItem={(product) => <InventoryRow product={product} />}
        empty={
          q ? (
            <EmptyState title={common('noMatches')} />
          ) : (
            <EmptyState title={t(`${filter}Empty`)} message={t(`${filter}EmptyHint`)} />
          )
        }
      />
    </Screen>
  );
}
