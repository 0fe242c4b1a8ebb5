import {
  type ExceptionDetails,
  exceptionEndpoints,
  type Resolution,
  RESOLUTIONS,
} from '@qamariya/contracts/delivery';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RemainingCashButton } from '~/entity/delivery';
import { useEndpointMutation } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { Card, ListRow, Section, showToast, useCommonMessages } from '~/shared/ui';

import { RESOLUTION_EFFECTS, useMessages } from '../model/messages';

interface ResolutionChoiceProps {
  id: string;
  version: string | undefined;
  details: ExceptionDetails;
  onDecided: () => void;
}

export function ResolutionChoice({
  id,
  version,
  details,
  onDecided,
}: ResolutionChoiceProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const [resolution, setResolution] = useState<Resolution>();
  const decision = useEndpointMutation(exceptionEndpoints.resolve, {
    onSuccess() {
      setResolution(undefined);
      showToast(common('saved'));
    },
    onDone: onDecided,
  });

  return (
    <Section title={t('decision')}>
      <View className="gap-2 pt-1">
        {details.kind === 'short_cash' && <RemainingCashButton shortfall={details} />}
        {details.resolutions.map((option) => (
          <Card key={option} className="py-1">
            <ListRow
              title={RESOLUTIONS[option].label[language]}
              subtitle={RESOLUTION_EFFECTS[option]?.[language]}
              onPress={() => setResolution(option)}
            />
          </Card>
        ))}
      </View>
      {resolution && (
        <ReasonSheet
          title={RESOLUTIONS[resolution].label[language]}
          hint={RESOLUTION_EFFECTS[resolution]?.[language]}
          confirmLabel={common('confirm')}
          variant="primary"
          action={decision}
          onSubmit={(reason) =>
            decision.mutate({ params: { id }, body: { resolution, reason, version } })
          }
          onClose={() => setResolution(undefined)}
        />
      )}
    </Section>
  );
}
