import type { PlaybackListeners, Voice } from './media';

/** Starts a clip and gives the way to silence it. */
export type StartClip = (uri: string, listeners: PlaybackListeners) => Promise<() => Promise<void>>;

/** A new clip ends the one before, even if that one is still loading. */
export function oneClipAtATime(startClip: StartClip): Voice['play'] {
  let stopLatest = async () => {};

  return async (uri, { onProgress, onEnd }) => {
    let stopping: Promise<void> | undefined;
    const starting = stopLatest().then(() => startClip(uri, { onProgress, onEnd: stop }));
    function stop(): Promise<void> {
      stopping ??= starting.then((silence) => silence()).then(onEnd, () => onEnd());
      return stopping;
    }
    stopLatest = stop;
    await starting;
    return { stop };
  };
}
