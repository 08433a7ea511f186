import { type PhotoKind, uploadKycPhoto } from '@sycee/domain/api/kyc';
import { useState } from 'react';
import { useServices } from '@/core/services-context';
import { useFileUri } from '@/core/use-file-uri';
import { useTask } from '@/core/use-task';
import type { DeviceFile } from '@/device/media';

export type KycPhoto = ReturnType<typeof usePhoto>;

/** Each photo is uploaded as it is chosen, so a refusal appears beside the photo that caused it. */
export function usePhoto(kind: PhotoKind) {
  const { api } = useServices();
  const [file, setFile] = useState<DeviceFile>();
  const { run, busy, error } = useTask();
  return {
    kind,
    file,
    uri: useFileUri(file),
    busy,
    error,
    discard: () => setFile(undefined),
    takeFrom: (source: () => Promise<DeviceFile | undefined> | undefined) =>
      run(async () => {
        const chosen = await source();
        if (!chosen) return;
        await api.call(uploadKycPhoto, { params: { kind }, body: chosen.bytes });
        setFile(chosen);
      }),
  };
}
