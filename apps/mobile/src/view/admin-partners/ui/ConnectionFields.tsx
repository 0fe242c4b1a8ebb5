import { partnerMessageEndpoint } from '@qamariya/contracts/partner-network';
import type { PartnerRecord } from '@qamariya/contracts/partners';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { buildEndpointUrl } from '~/shared/api';
import { copyText } from '~/shared/device';
import { FormTextField } from '~/shared/form';
import { Button, SwitchRow } from '~/shared/ui';

import { useMessages } from '../model/messages';
import {
  generateSecret,
  type PartnerFormOutput,
  type PartnerFormValues,
} from '../model/partnerForm';

interface ConnectionFieldsProps {
  form: UseFormReturn<PartnerFormValues, unknown, PartnerFormOutput>;
  partner: PartnerRecord | undefined;
}

export function ConnectionFields({ form, partner }: ConnectionFieldsProps): ReactNode {
  const t = useMessages();
  const [apiUrl, secret] = useWatch({ control: form.control, name: ['apiUrl', 'secret'] });
  const isConnected = apiUrl !== null;
  const keepsStoredSecret = Boolean(partner?.apiUrl) && secret === '';

  function setConnected(shouldConnect: boolean): void {
    form.setValue('apiUrl', shouldConnect ? (partner?.apiUrl ?? '') : null, { shouldDirty: true });
    form.setValue('secret', '');
  }

  function fillSecret(): Promise<void> {
    const newSecret = generateSecret();
    form.setValue('secret', newSecret, { shouldDirty: true, shouldValidate: true });
    return copyText(newSecret);
  }

  return (
    <>
      <SwitchRow
        label={t('connected')}
        description={t('connectedHint')}
        value={isConnected}
        onChange={setConnected}
      />
      {isConnected && (
        <>
          <FormTextField
            control={form.control}
            name="apiUrl"
            label={t('apiUrl')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            control={form.control}
            name="secret"
            label={t('secret')}
            hint={t(keepsStoredSecret ? 'storedSecretHint' : 'newSecretHint')}
            inputMode="url"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
          <Button
            label={t('generateSecret')}
            icon={KeyRound}
            variant="secondary"
            compact
            onPress={fillSecret}
          />
          {partner && (
            <Button
              label={t('copyOurAddress')}
              icon={Copy}
              variant="neutral"
              compact
              onPress={() => copyText(buildEndpointUrl(partnerMessageEndpoint, { id: partner.id }))}
            />
          )}
        </>
      )}
    </>
  );
}
