import { deviceError } from '../../../app/src/device/errors';
import { levelIntervalMs, levelOf } from '../../../app/src/device/loudness';
import type { Recording, Voice } from '../../../app/src/device/media';
import { oneClipAtATime, type StartClip } from '../../../app/src/device/playback';
import { bytesOf } from './canvas';
import { openStream, stopStream } from './stream';

/** Returns the way to stop, which gives the levels read. */
function meter(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const levels: number[] = [];
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    levels.push(levelOf(20 * Math.log10(Math.max(0, ...samples))));
  }, levelIntervalMs);
  return async () => {
    clearInterval(timer);
    if (context.state !== 'closed') await context.close();
    return levels;
  };
}

async function record(): Promise<Recording> {
  const stream = await openStream({ audio: true });
  if (!stream) throw deviceError('microphone_denied');
  const type = 'audio/webm';
  const recorder = new MediaRecorder(stream, { mimeType: type });
  const recorded = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  const stopMeter = meter(stream);
  recorder.start();
  const startedAt = performance.now();

  async function finish() {
    const durationMs = Math.round(performance.now() - startedAt);
    recorder.stop();
    const levels = await stopMeter();
    stopStream(stream);
    return { name: 'voice.webm', type, bytes: await bytesOf(await recorded), durationMs, levels };
  }
  return { finish, discard: async () => void (await finish()) };
}

const startClip: StartClip = async (uri, { onProgress, onEnd }) => {
  const audio = new Audio(uri);
  audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
  audio.onended = () => onEnd();
  await audio.play();
  return async () => {
    audio.ontimeupdate = null;
    audio.pause();
  };
};

export function createVoice(): Voice {
  return { record, play: oneClipAtATime(startClip) };
}
