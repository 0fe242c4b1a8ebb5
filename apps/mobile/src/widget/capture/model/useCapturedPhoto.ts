import { mediaEndpoints } from '@qamariya/contracts/media';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type EndpointMutation, useEndpointMutation } from '~/shared/api';
import { compressPhoto, type LocalPhoto } from '~/shared/photo';
import { adoptTemporaryFile, deleteTemporaryFiles } from '~/shared/temporary-files';

/** Resolves with `undefined` when the user cancels. */
export type PhotoSource = () => Promise<Pick<LocalPhoto, 'uri' | 'width' | 'height'> | undefined>;

interface CapturedPhoto {
  capture: UseMutationResult<LocalPhoto | undefined, Error, PhotoSource>;
  upload: EndpointMutation<typeof mediaEndpoints.uploadIdentityPhoto>;
  progress: number;
  uploadPhoto: (photo: LocalPhoto) => void;
  discardPhoto: () => void;
}

async function preparePhoto(getSource: PhotoSource): Promise<LocalPhoto | undefined> {
  const source = await getSource();
  if (!source) return undefined;
  const photo = await compressPhoto({ ...source, uri: await adoptTemporaryFile(source.uri) });
  return { ...photo, uri: await adoptTemporaryFile(photo.uri) };
}

/** Compresses and uploads one photo. Its local copies are deleted on discard and on unmount. */
export function useCapturedPhoto(): CapturedPhoto {
  const [progress, setProgress] = useState(0);
  const upload = useEndpointMutation(mediaEndpoints.uploadIdentityPhoto);

  function uploadPhoto(file: LocalPhoto): void {
    setProgress(0);
    upload.mutate({ file, onProgress: setProgress });
  }

  const capture = useMutation({
    mutationFn: preparePhoto,
    onSuccess: (photo) => photo && uploadPhoto(photo),
  });

  function discardPhoto(): void {
    capture.reset();
    upload.reset();
    deleteTemporaryFiles();
  }

  useEffect(() => deleteTemporaryFiles, []);
  return { capture, upload, progress, uploadPhoto, discardPhoto };
}
