import { type AudioSet, createSound } from 'react-native-nitro-sound';
import { deviceError } from '../errors';
import { levelIntervalMs, levelOf } from '../loudness';
import type { Recording, Voice } from '../media';
import { oneClipAtATime, type StartClip } from '../playback';
import { readBytes } from './files';
import { mayUseMicrophone } from './permissions';
import type { ScratchFolder } from './scratch-folder';
import Safeguards from './specs/NativeSafeguards';

/** Mono AAC, about 240 kB a minute. */
const speech: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
  AVFormatIDKeyIOS: 'aac',
};

async function record(scratch: ScratchFolder): Promise<Recording> {
  // The recorder asks for no permission on Android.
  if (!(await mayUseMicrophone())) throw deviceError('microphone_denied');
  const name = 'voice.m4a';
  const { path, release } = await scratch.reserve(name);
  const recorder = createSound();
  const levels: number[] = [];
  recorder.setSubscriptionDuration(levelIntervalMs / 1000);
  recorder.addRecordBackListener(({ currentMetering }) => {
    if (currentMetering !== undefined) levels.push(levelOf(currentMetering));
  });
  await recorder.startRecorder(path, speech, true);
  const startedAt = Safeguards.uptimeMs();

  async function finish() {
    const durationMs = Math.round(Safeguards.uptimeMs() - startedAt);
    recorder.removeRecordBackListener();
    try {
      await recorder.stopRecorder();
      return { name, type: 'audio/mp4', bytes: await readBytes(path), durationMs, levels };
    } finally {
      await release();
    }
  }
  // Android fails to stop a recording that holds no sound yet, which is no loss here.
  return { finish, discard: async () => void (await finish().catch(() => undefined)) };
}

const startClip: StartClip = async (uri, { onProgress, onEnd }) => {
  const player = createSound();
  player.setSubscriptionDuration(0.1);
  player.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
  player.addPlaybackEndListener(() => onEnd());
  await player.startPlayer(uri);
  return async () => {
    player.removePlayBackListener();
    player.removePlaybackEndListener();
    await player.stopPlayer();
  };
};

export function createVoice(scratch: ScratchFolder): Voice {
  return { record: () => record(scratch), play: oneClipAtATime(startClip) };
}
