import { exceptionQueue } from '@qamariya/contracts/delivery';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';

import { ReviewQueue } from '~/widget/review-queue';

import { useMessages } from '../model/messages';
import { ExceptionFacts, ExceptionParties } from './ExceptionFacts';
import { ResolutionChoice } from './ResolutionChoice';

export function AdminDeliveryExceptionsPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={exceptionQueue}
      icon={PackageX}
      searchLabel={t('search')}
      getActionLabels={() => ({ approve: null, reject: null })}
      renderDetails={({ id, status, version, details }, onDecided) => (
        <>
          <ExceptionFacts details={details} />
          <ExceptionParties details={details} />
          {status === 'pending' && (
            <ResolutionChoice
              key={version}
              id={id}
              version={version}
              details={details}
              onDecided={onDecided}
            />
          )}
        </>
      )}
    />
  );
}
