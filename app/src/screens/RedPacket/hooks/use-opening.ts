import { claimPacket } from '@sycee/domain/api/chat-money';
import { hasCode } from '@sycee/domain/errors';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useMe } from '@/core/api/hooks';
import { usePacket } from '@/core/chat/use-packet';
import { useServices } from '@/core/services-context';
import { SEAL_TURN_MS } from '../components/Envelope';

// The envelope itself tells of these.
const OUTCOMES = ['packet_claimed', 'packet_empty', 'packet_expired', 'packet_own'];

export function useOpening(id: string, claim: boolean) {
  const { api } = useServices();
  const selfId = useMe()?.id;
  const packet = usePacket(id);
  const { mutate, status, error } = useMutation({
    async mutationFn() {
      const oneTurn = new Promise<void>((resolve) => setTimeout(resolve, SEAL_TURN_MS));
      await api
        .call(claimPacket, { params: { id } })
        .finally(() => Promise.all([packet.refetch(), oneTurn]));
    },
  });

  const asked = useRef(false);
  useEffect(() => {
    if (claim && !asked.current) mutate();
    asked.current = true;
  }, [claim, mutate]);

  const own = packet.data?.claims.find(({ userId }) => userId === selfId);
  return {
    packet,
    own,
    opening: claim && (status === 'idle' || status === 'pending'),
    justOpened: status === 'success',
    error: own || hasCode(error, ...OUTCOMES) ? undefined : error,
    retry: () => mutate(),
  };
}
