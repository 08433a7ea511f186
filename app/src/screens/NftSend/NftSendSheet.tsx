import { itemOf } from '@sycee/domain/money/item-asset';
import { Card, Detail } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { NftImage } from '@/components/nft/NftImage';
import { Sheet } from '@/components/sheet/Sheet';
import { shortAddress } from '@/core/format/addresses';
import { useNft } from '@/core/nfts/use-nfts';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { FeeDetail, FromDetail } from '@/screens/Send/components/OfferDetails';
import { RecipientField } from '@/screens/Send/components/RecipientField';
import { ReviewTerms } from '@/screens/Send/components/ReviewTerms';
import { useReviewStep } from '@/screens/Send/hooks/use-review-step';
import { useNftSend } from './hooks/use-nft-send';

const MOVE_TITLES = { self: 'moveToCustody', custodial: 'withdraw' } as const;

export function NftSendSheet({ params, onClose }: SheetProps<'NftSend'>) {
  const t = useWords(nftWords);
  const nft = useNft(params.asset).data;
  const name = nft?.name ?? 'NFT';
  const send = useNftSend(params, name);
  const review = useReviewStep(send);
  // The reviewed contract and token ID come from the same asset id as the signed call.
  const item = itemOf(params.asset);
  const chain = send.intent.rail?.chain;

  const summary = (
    <ListRow
      card
      leading={<NftImage nft={nft} size={64} />}
      title={name}
      subtitle={nft?.collection ?? undefined}
    />
  );

  if (review.isOpen && item) {
    return (
      <Sheet {...review.sheetProps} onClose={onClose}>
        {summary}
        <ReviewTerms send={send} warning={review.warning}>
          <Detail label={t('contract')} value={shortAddress(item.contract)} />
          <Detail label={t('itemId')} value={shortAddress(item.itemId.toString())} />
        </ReviewTerms>
      </Sheet>
    );
  }

  const title = t(params.toOwnSide ? MOVE_TITLES[params.side] : 'sendTitle');
  return (
    <Sheet title={title} onClose={onClose} footer={review.openButton}>
      {summary}
      <RecipientField send={send} />
      <ErrorNotice error={send.amountError} />
      <Card>
        <FromDetail side={params.side} />
        {chain && <Detail label={t('chain')} value={chain.name} />}
        <FeeDetail fee={send.offer?.fee} />
      </Card>
    </Sheet>
  );
}
