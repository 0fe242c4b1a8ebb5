import { isolateText } from '@qamariya/contracts/language';
import { formatPhone } from '@qamariya/contracts/text';
import { type Recipient, transferEndpoints } from '@qamariya/contracts/transfers';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { ScanButton } from '~/shared/camera';
import { FormField, PhoneField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import type { QrLink } from '~/shared/qr';
import { SubmitFooter } from '~/shared/query';
import {
  Button,
  ListRow,
  Section,
  type StepPosition,
  StepScreen,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';

interface RecipientStepProps {
  position: StepPosition;
  initialPhone: string;
  looksUpOnMount: boolean;
  hasUnsavedInput: boolean;
  onFound: (recipient: Recipient) => void;
}

export function RecipientStep({
  position,
  initialPhone,
  looksUpOnMount,
  hasUnsavedInput,
  onFound,
}: RecipientStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const form = useZodForm(transferEndpoints.findRecipient.body, { phone: initialPhone });
  const lookup = useEndpointMutation(transferEndpoints.findRecipient, { onDone: onFound });
  const recentRecipients =
    useEndpointQuery(transferEndpoints.listRecentRecipients, {}).data?.items ?? [];
  const submitPhone = form.handleSubmit((body) => lookup.mutate({ body }));

  const submitInitialPhone = useEffectEvent(() => looksUpOnMount && submitPhone());
  useEffect(() => void submitInitialPhone(), []);

  function handleScan({ params }: QrLink): void {
    form.setValue('phone', params.phone ?? '');
    void submitPhone();
  }

  return (
    <StepScreen
      position={position}
      question={t('recipientQuestion')}
      hint={t('recipientHint')}
      hasUnsavedInput={hasUnsavedInput}
      footer={<SubmitFooter label={common('continue')} action={lookup} onPress={submitPhone} />}>
      <FormField control={form.control} name="phone">
        {(field) => <PhoneField {...field} onSubmitEditing={() => void submitPhone()} />}
      </FormField>
      <View className="flex-row gap-2">
        <ScanButton paths={['/transfer']} className="grow" onScan={handleScan} />
        <Button
          label={t('myQr')}
          icon={QrCode}
          variant="neutral"
          compact
          className="grow"
          onPress={() => router.push('/my-qr')}
        />
      </View>
      {recentRecipients.length > 0 && (
        <Section title={t('recent')}>
          {recentRecipients.map((recipient) => (
            <ListRow
              key={recipient.phone}
              icon={UserRound}
              title={isolateText(recipient.maskedName, language)}
              subtitle={formatPhone(recipient.phone)}
              onPress={() => onFound(recipient)}
            />
          ))}
        </Section>
      )}
    </StepScreen>
  );
}
