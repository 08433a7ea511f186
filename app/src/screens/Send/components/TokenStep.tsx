import { View } from 'react-native';
import { SideToggle } from '@/components/choices';
import { ErrorNotice, Notice } from '@/components/Notice';
import { PickerList } from '@/components/sheet/PickerSheet';
import { usePositionOption } from '@/components/wallet/PositionRow';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import type { Send } from '../hooks/use-send';

export function TokenStep({ send: { draft, positions, requestError, change } }: { send: Send }) {
  const t = useWords(sendWords);
  const toOption = usePositionOption();
  const options = positions.data
    ?.filter(
      ({ shelf, rails }) =>
        shelf !== 'hidden' &&
        (!draft.switchedTo || rails.some(({ chain }) => chain.key === draft.chainKey)),
    )
    .sort((a, b) => Number(a.amount === '0') - Number(b.amount === '0'))
    .map(toOption);
  return (
    <>
      <View className="gap-3 px-5 pt-1 pb-3">
        <SideToggle value={draft.side} onChange={(side) => change({ side, tokenId: undefined })} />
        <ErrorNotice error={requestError ?? (!options && positions.error)} />
        {draft.switchedTo ? <Notice>{t('switched', { chain: draft.switchedTo })}</Notice> : null}
      </View>
      <PickerList
        options={options}
        onPick={(tokenId) => change({ tokenId, amount: '', fiatAmount: undefined, max: false })}
      />
    </>
  );
}
