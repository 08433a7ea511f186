import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useMe } from '../api/hooks';
import { useIdentity } from '../auth/use-identity';
import { perApp, type Services } from '../services';
import { useServices } from '../services-context';
import { createTurns } from '../vault/in-turn';
import { type ChatEngine, startChat } from './engine';
import { type ChatState, createChatStore } from './state';
import { when } from './when';

const hostOf = perApp(() => ({
  running: createStore<{ engine?: ChatEngine }>(() => ({})),
  whileStopped: createChatStore(),
  inTurn: createTurns(),
}));

/** Runs chat while the app is unlocked. Locking drops its keys and messages from memory. */
export function useRunningChat(): void {
  const services = useServices();
  const identity = useIdentity();
  const id = useMe()?.id;
  useEffect(() => {
    if (!identity || !id) return;
    const { running, inTurn } = hostOf(services);
    inTurn(async () =>
      running.setState({ engine: await startChat({ ...services, self: { ...identity, id } }) }),
    );
    return () =>
      void inTurn(async () => {
        const { engine } = running.getState();
        running.setState({ engine: undefined });
        await engine?.stop();
      });
  }, [services, identity, id]);
}

/** Waits out a lock, such as one that fell while a picker was open. */
export const chatOf = (services: Services) =>
  when(hostOf(services).running, ({ engine }) => engine);

export const useChatEngine = () => useStore(hostOf(useServices()).running, ({ engine }) => engine);

export function useChatState<Value>(select: (state: ChatState) => Value): Value {
  const { whileStopped } = hostOf(useServices());
  return useStore(useChatEngine()?.store ?? whileStopped, select);
}

export function useChatAction<Input = void>(act: (chat: ChatEngine, input: Input) => unknown) {
  const services = useServices();
  return useMutation({ mutationFn: async (input: Input) => act(await chatOf(services), input) });
}

/** A conversation, whose messages and members stay current while this is mounted. */
export function useWatchedChat(id: string) {
  const engine = useChatEngine();
  useEffect(() => engine?.watch(id), [engine, id]);
  const { error, isSuccess, isFetching, refetch } = useQuery({
    queryKey: ['chat', id, useId()],
    queryFn: async () => (await engine?.load(id)) ?? null,
    enabled: engine !== undefined,
    staleTime: 0,
    gcTime: 0,
  });
  const chat = useChatState(({ chats }) => chats?.[id]);
  const members = useChatState((state) => state.members[id]);
  return { chat, members, error, refetch, gone: !!engine && isSuccess && !isFetching && !chat };
}

export const useUnread = (conversationId: string) =>
  useWatchedChat(conversationId).chat?.unread ?? 0;
