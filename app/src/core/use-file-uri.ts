import { useEffect, useState } from 'react';
import type { DeviceFile } from '@/device/media';
import { useServices } from './services-context';

/** An address at which `Image` can show the file, for as long as the caller is on screen. */
export function useFileUri(file: DeviceFile | undefined): string | undefined {
  const { media } = useServices().device;
  const [opened, setOpened] = useState<{ file: DeviceFile; uri: string }>();
  useEffect(() => {
    if (!file) return;
    const opening = media.open(file);
    opening.then(({ uri }) => setOpened({ file, uri }));
    return () => void opening.then((temporary) => temporary.release());
  }, [media, file]);
  return opened?.file === file ? opened?.uri : undefined;
}
