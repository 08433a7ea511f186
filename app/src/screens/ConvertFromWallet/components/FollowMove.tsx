import { Notice } from '@/components/Notice';
import { SideTransferScreen } from '@/components/wallet/SideTransferScreen';
import type { MoveOver } from '@/core/convert/convert-store';
import { formatMoney } from '@/core/format/numbers';
import { type SideTransfer, useSideTransfer } from '@/core/wallet/use-side-transfer';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { ConvertScreen } from '@/screens/Convert/ConvertScreen';

export function FollowMove({ move, onForget }: { move: MoveOver; onForget(): void }) {
  const t = useWords(convertWords);
  const { back } = useNavigator();
  const transfer: SideTransfer = { ...move, from: 'self' };
  const arrived = useSideTransfer(transfer).data?.arrived;

  if (!arrived) {
    return (
      <SideTransferScreen
        title={t('toCash')}
        transfer={transfer}
        finalStep={t('stepQuote')}
        dismissAction={{ label: t('moveOther'), onPress: onForget }}
      />
    );
  }

  const keepCoins = () => {
    back();
    onForget();
  };
  const notice = (
    <Notice tone="up" action={{ label: t('notNow'), onPress: keepCoins }}>
      {t('readyNotice', { amount: formatMoney(arrived.amount, arrived) })}
    </Notice>
  );
  const params = { asset: arrived.tokenId, amount: arrived.amount };
  return <ConvertScreen params={params} notice={notice} onConverted={onForget} />;
}
