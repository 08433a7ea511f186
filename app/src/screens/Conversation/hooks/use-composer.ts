import { MAX_VOICE_MS } from '@sycee/domain/chat/limits';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Composed, composeVoice } from '@/core/chat/compose';
import { chatOf, useChatEngine, useChatState } from '@/core/chat/use-chat';
import { useServices } from '@/core/services-context';
import type { Device } from '@/device/device';
import type { Recording } from '@/device/media';

const CLOCK_TICK_MS = 250;

export type Compose = (device: Device) => Promise<Composed | undefined>;

function useRecorder(send: (compose: Compose) => void) {
  const { device } = useServices();
  const current = useRef<Promise<Recording>>(undefined);
  const [clock, setClock] = useState<{ startedAt: number; elapsedMs: number }>();
  const startedAt = clock?.startedAt;

  function end(): Promise<Recording> | undefined {
    const recording = current.current;
    current.current = undefined;
    setClock(undefined);
    return recording;
  }
  const discard = () =>
    end()
      ?.then((recording) => recording.discard())
      .catch(() => {});
  const finish = () =>
    send(async () =>
      end()
        ?.then((recording) => recording.finish())
        .then(composeVoice),
    );

  async function begin(): Promise<undefined> {
    if (current.current) return;
    const starting = device.voice.record();
    current.current = starting;
    await starting.catch((error) => {
      end();
      throw error;
    });
    if (current.current === starting) setClock({ startedAt: device.monotonicMs(), elapsedMs: 0 });
  }

  const tick = useEffectEvent((from: number) => {
    const elapsedMs = device.monotonicMs() - from;
    if (elapsedMs >= MAX_VOICE_MS) finish();
    else if (current.current) setClock({ startedAt: from, elapsedMs });
  });
  useEffect(() => {
    if (startedAt === undefined) return;
    const timer = setInterval(() => tick(startedAt), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [startedAt]);

  const onLeave = useEffectEvent(discard);
  useEffect(() => () => void onLeave(), []);

  return { elapsedMs: clock?.elapsedMs, start: () => send(begin), finish, discard };
}

export function useComposer(id: string) {
  const services = useServices();
  const engine = useChatEngine();
  const draft = useChatState(({ drafts }) => drafts[id] ?? '');
  const {
    mutate: attempt,
    error,
    reset,
  } = useMutation({ mutationFn: (work: () => Promise<unknown>) => work() });

  const send = (compose: Compose) =>
    attempt(async () => {
      const composed = await compose(services.device);
      if (composed) await (await chatOf(services)).send(id, composed.content, composed.file);
    });

  function sendText(): void {
    const text = draft.trim();
    if (!engine || !text) return;
    engine.setDraft(id, '');
    attempt(() =>
      engine.send(id, { type: 'text', text }).catch((failure) => {
        engine.setDraft(id, draft);
        throw failure;
      }),
    );
  }

  function type(text: string): void {
    if (error) reset();
    engine?.setDraft(id, text);
  }

  return { draft, error, type, sendText, send, recorder: useRecorder(send) };
}
