import { getPacket, type Packet, packetUpdated } from '@sycee/domain/api/chat-money';
import { queryKeyOf, useApi, useSocketEvent } from '../api/hooks';
import { useServices } from '../services-context';

const packetKey = (id: string) => queryKeyOf(getPacket, { params: { id } });

export const usePacket = (id: string) =>
  useApi(getPacket, { params: { id } }, { staleTime: Number.POSITIVE_INFINITY });

/** Adds each claim as it is announced, so that a large group does not fetch the packet for each. */
export function useLivePackets(): void {
  const { queryClient } = useServices();
  useSocketEvent(packetUpdated, ({ id, claim, over }) => {
    const queryKey = packetKey(id);
    const packet = queryClient.getQueryData<Packet>(queryKey);
    const follows = packet && claim?.position === packet.claims.length + 1;
    if (follows && !over && !queryClient.isFetching({ queryKey })) {
      queryClient.setQueryData(queryKey, { ...packet, claims: [...packet.claims, claim] });
    } else {
      // A first fetch that is under way may have been answered before this claim.
      queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    }
  });
}
