import { type Shop, shopEndpoints } from '@qamariya/contracts/catalog';
import { Redirect, router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useMyShop, useShopMessages } from '~/entity/shop';
import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { goBack } from '~/shared/lib';
import { ErrorBanner, FormLoader, SubmitFooter } from '~/shared/query';
import {
  Card,
  IconButton,
  Screen,
  showToast,
  SwitchRow,
  Text,
  useCommonMessages,
} from '~/shared/ui';
import { IdentityFields, PickupFields, useShopForm } from '~/widget/shop-form';

import { useMessages } from '../model/messages';

/** Takes effect at once, without the form's Save button. */
function PauseSwitch({ paused }: { paused: boolean }): ReactNode {
  const t = useMessages();
  const update = useEndpointMutation(shopEndpoints.update, {
    onSuccess: (shop) => setEndpointData(shopEndpoints.getMine, {}, { shop }),
  });
  return (
    <Card tone={paused ? 'amber' : 'ink'} className="py-2">
      <SwitchRow
        label={t('pause')}
        description={t('pauseHint')}
        value={paused}
        disabled={update.isPending}
        onChange={(value) => update.mutate({ body: { paused: value } })}
      />
      <ErrorBanner error={update.error} />
    </Card>
  );
}

function SettingsForm({ shop }: { shop: Shop }): ReactNode {
  const t = useMessages();
  const shopText = useShopMessages();
  const common = useCommonMessages();
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit } = useShopForm(shop);
  const { isDirty } = useFormState({ control });
  const update = useEndpointMutation(shopEndpoints.update, {
    onSuccess: () => showToast(common('saved')),
    onDone: () => goBack('/shop'),
  });
  const submitChanges = handleSubmit((body) => update.mutate({ body }));

  return (
    <Screen
      title={t('settingsTitle')}
      hasUnsavedInput={isDirty}
      actions={
        shop.status === 'approved' && (
          <IconButton
            icon={Eye}
            label={shopText('viewInStore')}
            onPress={() => router.push(`/shops/${shop.id}`)}
          />
        )
      }
      footer={
        <SubmitFooter
          label={common('save')}
          action={update}
          disabled={isUploading}
          onPress={submitChanges}
        />
      }>
      <PauseSwitch paused={shop.paused} />
      <IdentityFields control={control} onUploadingChange={setIsUploading} />
      <Text role="heading" variant="heading">
        {shopText('pickupAddress')}
      </Text>
      <PickupFields control={control} />
    </Screen>
  );
}

export function ShopSettingsPage(): ReactNode {
  const t = useMessages();
  return (
    <FormLoader title={t('settingsTitle')} query={useMyShop()}>
      {({ shop }) =>
        shop?.actions.includes('edit') ? (
          <SettingsForm shop={shop} />
        ) : (
          <Redirect href="/shop/apply" />
        )
      }
    </FormLoader>
  );
}
