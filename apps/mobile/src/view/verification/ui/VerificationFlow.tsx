import { mediaEndpoints } from '@qamariya/contracts/media';
import {
  type ItemValues,
  type VerificationDraft,
  verificationEndpoints,
  type VerificationItem,
} from '@qamariya/contracts/verification';
import { type ReactNode, useRef, useState } from 'react';

import { IdentityStep } from '~/entity/verification';
import { callEndpoint, useEndpointMutation } from '~/shared/api';
import { useLeaveGuard } from '~/shared/ui';
import { PhotoCaptureStep, VideoCaptureStep } from '~/widget/capture';

import { useMessages } from '../model/messages';
import { getStepNavigation } from '../model/stepNavigation';
import { DocumentStep } from './DocumentStep';
import { ResidenceStep } from './ResidenceStep';
import { ReviewStep } from './ReviewStep';

/** Asks for each missing item in turn. The server keeps every saved item, so leaving loses none. */
export function VerificationFlow({ initialDraft }: { initialDraft: VerificationDraft }): ReactNode {
  const t = useMessages();
  const guardLeave = useLeaveGuard();
  const [draft, setDraft] = useState(initialDraft);
  const [editedItem, setEditedItem] = useState<VerificationItem>();
  const videoIdsByUri = useRef<Record<string, string>>({});
  const save = useEndpointMutation(verificationEndpoints.saveItems, {
    onSuccess(savedDraft, { body = {} }) {
      setDraft(savedDraft);
      // The user may have opened another step during the request.
      setEditedItem((openedItem) => (openedItem && openedItem in body ? undefined : openedItem));
    },
  });

  function openItem(targetItem: VerificationItem | undefined): void {
    void guardLeave(() => {
      save.reset();
      setEditedItem(targetItem);
    });
  }

  const item = editedItem ?? draft.missingItems[0];
  const stepCount = draft.items.length + 1;
  const position = {
    title: t('title'),
    step: item ? draft.items.indexOf(item) + 1 : stepCount,
    stepCount,
    ...getStepNavigation(draft, item, openItem),
  };
  const step = { position, action: save };
  const saveItem = (body: Partial<ItemValues>): void => save.mutate({ body });

  switch (item) {
    case undefined:
      return <ReviewStep position={position} draft={draft} onEdit={setEditedItem} />;
    case 'identity':
      return (
        <IdentityStep
          {...step}
          initialValues={{ fullName: draft.fullName, dob: draft.dob ?? undefined }}
          onSubmit={(identity) => saveItem({ identity })}
        />
      );
    case 'document':
      return <DocumentStep {...step} draft={draft} onSave={saveItem} />;
    case 'residence':
      return <ResidenceStep {...step} draft={draft} onSave={saveItem} />;
    case 'video':
      return (
        <VideoCaptureStep
          position={position}
          spokenDigits={draft.spokenDigits ?? ''}
          uploadVideo={async (upload) => {
            const { uri } = upload.file;
            // When only the save failed, a retry does not send the video again.
            videoIdsByUri.current[uri] ??= (
              await callEndpoint(mediaEndpoints.uploadVideo, upload)
            ).id;
            await save.mutateAsync({ body: { video: videoIdsByUri.current[uri] } });
          }}
        />
      );
    default:
      return (
        <PhotoCaptureStep
          key={item}
          {...step}
          subject={item === 'front' && draft.documentType === 'passport' ? 'passport' : item}
          onConfirm={(fileId) => saveItem({ [item]: fileId })}
        />
      );
  }
}
