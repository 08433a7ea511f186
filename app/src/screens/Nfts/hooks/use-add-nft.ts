import { parseAddress } from '@sycee/domain/addresses/parse-address';
import { addNft, getNft, listWalletNfts, parseItemId } from '@sycee/domain/api/nfts';
import type { Chain } from '@sycee/domain/chains/chain';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { useForm } from 'react-hook-form';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { useAction } from '@/core/api/hooks';
import { useErrorText } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function useAddNft(chain: Chain | undefined) {
  const { go } = useNavigator();
  const getErrorText = useErrorText();
  const params = { accountId: useActiveAccount().id };
  const form = useForm({ defaultValues: { contract: '', itemId: '' } });
  const request = useAction(addNft, [listWalletNfts, getNft]);

  function validateField(name: 'contract' | 'itemId', parse: (text: string) => unknown): boolean {
    const result = orRefusal(() => parse(form.getValues(name)));
    if (!(result instanceof SyceeError)) return true;
    form.setError(name, { message: getErrorText(result) });
    return false;
  }

  const submitForm = form.handleSubmit((values) => {
    if (!chain) return;
    request.reset();
    const isContractValid = validateField('contract', (text) => parseAddress(text, chain));
    const isItemIdValid = validateField('itemId', parseItemId);
    if (!isContractValid || !isItemIdValid) return;
    request.mutate(
      { params, body: { chain: chain.key, ...values } },
      { onSuccess: ({ asset }) => go('NftDetail', { asset }) },
    );
  });

  return { control: form.control, request, submitForm };
}
