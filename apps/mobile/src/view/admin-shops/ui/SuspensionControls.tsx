import { type Shop, shopEndpoints } from '@qamariya/contracts/catalog';
import { type ReactNode, useState } from 'react';

import { useEndpointMutation } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { SubmitFooter } from '~/shared/query';
import { Banner, Button } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function SuspensionControls({ shop: { id, actions } }: { shop: Shop }): ReactNode {
  const t = useMessages();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suspension = useEndpointMutation(shopEndpoints.suspend, {
    onSuccess: () => setIsSheetOpen(false),
  });
  const reinstatement = useEndpointMutation(shopEndpoints.reinstate);

  return (
    <>
      {actions.includes('suspend') && (
        <Button label={t('suspend')} variant="danger" onPress={() => setIsSheetOpen(true)} />
      )}
      {actions.includes('reinstate') && (
        <>
          <Banner tone="amber" message={t('suspended')} />
          <SubmitFooter
            label={t('reinstate')}
            action={reinstatement}
            onPress={() => reinstatement.mutate({ params: { id } })}
          />
        </>
      )}
      {isSheetOpen && (
        <ReasonSheet
          title={t('suspend')}
          hint={t('suspendHint')}
          confirmLabel={t('suspend')}
          action={suspension}
          onSubmit={(reason) => suspension.mutate({ params: { id }, body: { reason } })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
