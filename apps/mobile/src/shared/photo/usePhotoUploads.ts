import { mediaEndpoints } from '@qamariya/contracts/media';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { callEndpoint } from '~/shared/api';

import type { LocalPhoto } from './localPhoto';

interface PhotoUpload {
  key: string;
  photo: LocalPhoto;
  progress: number;
  error?: unknown;
}

interface PhotoUploads {
  /** The uploads that are queued, running or failed. */
  uploads: PhotoUpload[];
  addPhotos: (photos: LocalPhoto[]) => Promise<void>;
  sendUpload: (upload: PhotoUpload) => Promise<void>;
  removeUpload: (upload: PhotoUpload) => void;
}

/** Uploads photos one at a time, so that a dropped connection costs one file at most. */
export function usePhotoUploads(
  visibility: 'public' | 'private',
  onUploaded: (fileId: string) => void
): PhotoUploads {
  const endpoint =
    visibility === 'public' ? mediaEndpoints.uploadPhoto : mediaEndpoints.uploadDocument;
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const latestOnUploaded = useRef(onUploaded);
  useEffect(() => {
    latestOnUploaded.current = onUploaded;
  });

  function updateUpload({ key }: PhotoUpload, changes: Partial<PhotoUpload>): void {
    setUploads((current) =>
      current.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload))
    );
  }

  function removeUpload({ key }: PhotoUpload): void {
    setUploads((current) => current.filter((upload) => upload.key !== key));
  }

  async function sendUpload(upload: PhotoUpload): Promise<void> {
    updateUpload(upload, { progress: 0, error: undefined });
    try {
      const { id } = await callEndpoint(endpoint, {
        file: upload.photo,
        onProgress: (progress) => updateUpload(upload, { progress }),
      });
      latestOnUploaded.current(id);
      removeUpload(upload);
    } catch (error) {
      updateUpload(upload, { error });
    }
  }

  async function addPhotos(photos: LocalPhoto[]): Promise<void> {
    const newUploads = photos.map((photo) => ({ key: randomUUID(), photo, progress: 0 }));
    setUploads((current) => [...current, ...newUploads]);
    for (const upload of newUploads) await sendUpload(upload);
  }

  return { uploads, addPhotos, sendUpload, removeUpload };
}
