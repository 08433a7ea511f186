import { deviceError } from '../../../app/src/device/errors';
import type { Recording, Voice } from '../../../app/src/device/media';
import { bytesOf } from './canvas';
import { openStream, stopStream } from './stream';

async function record(): Promise<Recording> {
  const stream = await openStream({ audio: true });
  if (!stream) throw deviceError('microphone_denied');
  const type = 'audio/webm';
  const recorder = new MediaRecorder(stream, { mimeType: type });
  const recorded = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  const startedAt = performance.now();

  async function finish() {
    const durationMs = Math.round(performance.now() - startedAt);
    recorder.stop();
    stopStream(stream);
    return { name: 'voice.webm', type, bytes: await bytesOf(await recorded), durationMs };
  }
  return { finish, discard: async () => void (await finish()) };
}

export function createVoice(): Voice {
  let stopPlaying: (() => Promise<void>) | undefined;

  return {
    record,
    async play(uri, { onProgress, onEnd }) {
      await stopPlaying?.();
      const audio = new Audio(uri);
      await audio.play();
      const stop = async () => {
        audio.pause();
        audio.ontimeupdate = null;
        if (stopPlaying !== stop) return;
        stopPlaying = undefined;
        onEnd();
      };
      stopPlaying = stop;
      audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
      audio.onended = stop;
      return { stop };
    },
  };
}
