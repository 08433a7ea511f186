import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { useState } from 'react';
import { useSettings } from '@/core/services-context';
import { useChains } from '@/core/wallet/use-chains';
import { usePositions } from '@/core/wallet/use-positions';
import type { Routes } from '@/navigation/routes';
import { type Draft, withRequest } from '../draft';

export function useDraft(preset: Routes['Send']) {
  const homeSide = useSettings(({ side }) => side);
  const chains = useChains();
  const [draft, setDraft] = useState<Draft>({
    side: preset?.side ?? homeSide,
    tokenId: preset?.tokenId,
    chainKey: preset?.chainKey,
    recipient: '',
    toOwnSide: preset?.toOwnSide ?? false,
    amount: preset?.amount ?? '',
    max: false,
  });
  const positions = usePositions(draft.side);
  // A request is read once the side's tokens are known, and again if the side changes after a refusal.
  const [unread, takeRequest] = useState(preset?.recipient);
  const [refused, setRefused] = useState<{ text: string; error: SyceeError }>();

  const held = positions.data;
  if (unread !== undefined && held && chains) {
    const read = orRefusal(() => withRequest(draft, unread, held, chains));
    takeRequest(undefined);
    setDraft(read instanceof SyceeError ? { ...draft, recipient: unread, toOwnSide: false } : read);
    setRefused(read instanceof SyceeError ? { text: unread, error: read } : undefined);
  }
  const requestError = refused?.text === draft.recipient ? refused.error : undefined;

  return {
    draft,
    positions,
    requestError,
    takeRequest: (text: string) => takeRequest(text),
    change(changes: Partial<Draft>) {
      setDraft((before) => ({ ...before, ...changes }));
      if (changes.side && requestError) takeRequest(draft.recipient);
    },
  };
}
