import { Button } from '@/components/Button';
import { addressInputProps, FormField } from '@/components/fields';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { nftWords } from '@/locales/nfts';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { NftChainChoice } from './components/NftChainChoice';
import { useAddNft } from './hooks/use-add-nft';
import { useChainChoice } from './hooks/use-chain-choice';

export function AddNftSheet({ onClose }: SheetProps<'NftAdd'>) {
  const t = useWords(nftWords);
  const choice = useChainChoice('self');
  const { control, request, submitForm } = useAddNft(choice.chain);
  const footer = choice.chain && (
    <>
      <ErrorNotice error={request.error} />
      <Button needsConnection label={t('add')} busy={request.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Sheet title={t('addTitle')} onClose={onClose} footer={footer}>
      <NftChainChoice choice={choice}>
        {() => (
          <>
            <FormField
              control={control}
              name="contract"
              label={t('contract')}
              placeholder="0x…"
              {...addressInputProps}
              maxLength={200}
            />
            <FormField
              control={control}
              name="itemId"
              label={t('itemId')}
              inputMode="numeric"
              maxLength={100}
            />
            <Notice>{t('addHint')}</Notice>
          </>
        )}
      </NftChainChoice>
    </Sheet>
  );
}
