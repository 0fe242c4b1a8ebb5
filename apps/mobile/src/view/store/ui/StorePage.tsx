import { productEndpoints } from '@qamariya/contracts/catalog';
import { isolateText } from '@qamariya/contracts/language';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CartButton } from '~/entity/cart';
import { ProductGrid, useCategoryOptions, useProductMessages } from '~/entity/product';
import { ShopRow } from '~/entity/shop';
import { useEndpointList, useFirstPage } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { useDebouncedValue } from '~/shared/lib';
import {
  Banner,
  ChipGroup,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  useCommonMessages,
} from '~/shared/ui';

import type { StoreFilters } from '../model/filters';
import { useMessages } from '../model/messages';
import { FilterSheet } from './FilterSheet';

/** One letter matches too much to be worth a request on a slow connection. */
const MIN_SEARCH_LENGTH = 2;

export function StorePage(): ReactNode {
  const t = useMessages();
  const productText = useProductMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const categories = useCategoryOptions();
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState<string>();
  const [filters, setFilters] = useState<StoreFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  const debouncedText = useDebouncedValue(searchText.trim());
  const query = {
    ...filters,
    categoryId,
    q: debouncedText.length >= MIN_SEARCH_LENGTH ? debouncedText : undefined,
  };
  const isFiltered = Object.values(query).some(Boolean);
  const cacheOptions = { persist: !isFiltered };
  const products = useEndpointList(productEndpoints.list, { query }, cacheOptions);
  const { correction, shops = [] } =
    useFirstPage(productEndpoints.list, { query }, cacheOptions) ?? {};

  function resetSearch(): void {
    setSearchText('');
    setCategoryId(undefined);
    setFilters({});
  }

  const emptyState = isFiltered ? (
    <EmptyState
      title={common('noMatches')}
      message={t('noMatchesHint')}
      action={{ label: t('showEverything'), onPress: resetSearch }}
    />
  ) : (
    <EmptyState
      title={t('noProducts')}
      message={t('noProductsHint')}
      action={{ label: t('openShop'), onPress: () => router.push('/shop') }}
    />
  );

  return (
    <Screen
      title={t('title')}
      topLevel
      width="wide"
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Heart}
            label={t('favourites')}
            onPress={() => router.push('/favourites')}
          />
          <IconButton icon={Package} label={t('orders')} onPress={() => router.push('/orders')} />
          <CartButton />
        </>
      }>
      <View className="gap-2 px-5 pb-1">
        <SearchField
          label={t('search')}
          value={searchText}
          onChange={setSearchText}
          trailing={
            <IconButton
              icon={SlidersHorizontal}
              label={t('filters')}
              count={Object.values(filters).filter(Boolean).length}
              background="none"
              onPress={() => setIsFilterSheetOpen(true)}
            />
          }
        />
        <ChipGroup
          label={productText('category')}
          layout="scroll"
          options={[{ value: undefined, label: common('all') }, ...categories]}
          value={categoryId}
          onChange={setCategoryId}
        />
      </View>
      {/* A new key starts each result list at its top. */}
      <ProductGrid
        key={JSON.stringify(query)}
        query={products}
        header={
          <View className="gap-1 pb-1">
            {correction ? (
              <Banner
                tone="amber"
                message={t('correction', { correction: isolateText(correction, language) })}
              />
            ) : null}
            {shops.map((shop) => (
              <ShopRow key={shop.id} shop={shop} />
            ))}
          </View>
        }
        empty={shops.length === 0 && emptyState}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
