import { isolateLtr } from '@qamariya/contracts/language';
import {
  DOCUMENT_TYPE_NAMES,
  VERIFICATION_ITEM_NAMES,
  type VerificationDraft,
  verificationEndpoints,
  type VerificationItem,
} from '@qamariya/contracts/verification';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { ListRow, type StepPosition, StepScreen } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface ReviewStepProps {
  position: StepPosition;
  draft: VerificationDraft;
  onEdit: (item: VerificationItem) => void;
}

export function ReviewStep({ position, draft, onEdit }: ReviewStepProps): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatDate, formatList } = useFormatters();
  const submission = useEndpointMutation(verificationEndpoints.submitDraft, {
    onSuccess: (status) => setEndpointData(verificationEndpoints.getStatus, {}, status),
  });
  const { fullName, dob, documentType, documentNumber, address } = draft;
  const summaries: Partial<Record<VerificationItem, string | null>> = {
    identity: formatList([fullName, dob && formatDate(dob)]),
    document: formatList([
      documentType && DOCUMENT_TYPE_NAMES[documentType][language],
      documentNumber && isolateLtr(documentNumber),
    ]),
    residence: address,
  };

  return (
    <StepScreen
      position={position}
      question={t('reviewQuestion')}
      hint={t('reviewHint')}
      footer={
        <SubmitFooter
          label={t('submit')}
          action={submission}
          onPress={() => submission.mutate({})}
        />
      }>
      <View>
        {draft.items.map((item) => (
          <ListRow
            key={item}
            icon={Check}
            tone="brand"
            title={VERIFICATION_ITEM_NAMES[item][language]}
            subtitle={summaries[item] ?? t('uploaded')}
            onPress={() => onEdit(item)}
          />
        ))}
      </View>
    </StepScreen>
  );
}
