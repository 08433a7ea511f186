import type { FileContent } from '@sycee/domain/chat/content';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/core/services-context';
import type { DeviceFile } from '@/device/media';

export type ReadFile = () => Promise<Uint8Array>;

// Players on iOS go by the extension, and the sender's own wording never reaches a file name.
const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['audio/mp4', 'm4a'],
  ['audio/webm', 'webm'],
  ['video/webm', 'webm'],
  ['video/quicktime', 'mov'],
]);

/** Decrypts an attachment into a temporary file, which is wiped when this unmounts or locks. */
export function useAttachment(
  { type, mediaType }: FileContent,
  readFile: ReadFile,
  atOnce: boolean,
) {
  const { media } = useServices().device;
  const [requests, setRequests] = useState(Number(atOnce));
  const [state, setState] = useState<{ uri?: string; error?: unknown }>({});

  const toFile = async (): Promise<DeviceFile> => ({
    name: `${type}.${EXTENSIONS.get(mediaType) ?? 'mp4'}`,
    type: mediaType,
    bytes: await readFile(),
  });
  const open = useEffectEvent(async () => media.open(await toFile()));

  useEffect(() => {
    if (requests === 0) return;
    let wanted = true;
    const opening = open();
    opening.then(
      ({ uri }) => wanted && setState({ uri }),
      (error) => wanted && setState({ error }),
    );
    return () => {
      wanted = false;
      setState({});
      opening.then((file) => file.release()).catch(() => {});
    };
  }, [requests]);

  const loading = requests > 0 && !state.uri && !state.error;
  return {
    ...state,
    loading,
    toFile,
    load: () => void (!state.uri && !loading && setRequests(requests + 1)),
  };
}
