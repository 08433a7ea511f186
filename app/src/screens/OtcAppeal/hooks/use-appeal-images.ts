import { PHOTO_SIDE } from '@sycee/domain/api/files';
import { uploadAppealImage } from '@sycee/domain/api/otc-appeals';
import { useState } from 'react';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import type { DeviceFile } from '@/device/media';

export type AppealImages = ReturnType<typeof useAppealImages>;

/** Uploads each image when it is picked, so a refusal appears beside the images. */
export function useAppealImages(orderId: string) {
  const { api, device } = useServices();
  const [uploads, setUploads] = useState<{ id: string; file: DeviceFile }[]>([]);
  const uploadTask = useTask();

  async function pickAndUploadImage(): Promise<void> {
    const file = await device.pickers.photo({ source: 'library', maxSide: PHOTO_SIDE });
    if (!file) return;
    const { id } = await api.call(uploadAppealImage, { params: { id: orderId }, body: file.bytes });
    setUploads((current) => [...current, { id, file }]);
  }

  return {
    uploads,
    isUploading: uploadTask.busy,
    error: uploadTask.error,
    addImage: () => uploadTask.run(pickAndUploadImage),
    removeImage: (id: string) => setUploads(uploads.filter((upload) => upload.id !== id)),
  };
}
