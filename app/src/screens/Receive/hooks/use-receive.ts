import { writePaymentRequest } from '@sycee/domain/addresses/write-payment-request';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { useState } from 'react';
import { useSettings } from '@/core/services-context';
import type { Position } from '@/core/wallet/positions';
import { useOwnAddress } from '@/core/wallet/use-own-address';
import { usePositions } from '@/core/wallet/use-positions';
import type { Routes } from '@/navigation/routes';
import type { Side } from '@/stores/settings';

const groupOf = ({ asset, tokenId }: Position) => asset ?? tokenId;

/** One entry for each asset, with all of its chains, on either side. */
function byAsset(positions: Position[]): Position[] {
  const groups = new Map<string, Position>();
  for (const position of positions) {
    const tokenId = groupOf(position);
    const first = groups.get(tokenId);
    const rails = [...(first?.rails ?? []), ...position.rails];
    if (rails.length > 0)
      groups.set(tokenId, { ...(first ?? position), tokenId, rails, token: undefined });
  }
  return [...groups.values()];
}

export type Receive = ReturnType<typeof useReceive>;

export function useReceive(preset: Routes['Receive']) {
  const homeSide = useSettings(({ side }) => side);
  const [side, setSide] = useState(preset?.side ?? homeSide);
  const [chosen, choose] = useState<{ tokenId?: string; chain?: string }>({
    tokenId: preset?.tokenId,
  });
  const [amountText, setAmountText] = useState('');
  const positions = usePositions(side);
  const assets = positions.data && byAsset(positions.data);

  const exact = positions.data?.find(({ tokenId }) => tokenId === chosen.tokenId);
  const position = assets?.find(
    ({ tokenId }) => tokenId === (exact ? groupOf(exact) : chosen.tokenId),
  );
  const rail =
    position?.rails.find(({ chain }) => chain.key === (chosen.chain ?? exact?.token?.chain)) ??
    position?.rails[0];
  const address = useOwnAddress(side, rail?.chain);
  const parsed =
    rail && amountText.trim()
      ? orRefusal(() => parsePositiveAmount(amountText, rail.decimals))
      : undefined;
  const amount = typeof parsed === 'bigint' ? parsed : undefined;

  return {
    side,
    setSide(other: Side) {
      if (position) choose({ tokenId: position.tokenId, chain: rail?.chain.key });
      setSide(other);
    },
    assets: { ...positions, data: assets },
    position,
    pick(tokenId: string | undefined) {
      choose({ tokenId });
      setAmountText('');
    },
    rail,
    setChain: (chain: string | undefined) => choose({ ...chosen, chain }),
    address,
    amountText,
    setAmountText,
    amountError: parsed instanceof SyceeError ? parsed : undefined,
    requested: rail && amount ? toDecimal(amount, rail.decimals) : undefined,
    /** What the QR code holds. Every wallet reads a bare address, so a request is only for an amount. */
    payload(to: string): string {
      if (!rail || !amount) return to;
      const { chain, contract, decimals } = rail;
      return writePaymentRequest({
        chain,
        to,
        amount,
        token: contract ? { contract, decimals } : undefined,
      });
    },
  };
}
