import { useIsFocused } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';
import { Notice } from '@/components/Notice';
import type { MoveOver } from '@/core/convert/convert-store';
import { useMoveOver } from '@/core/convert/use-move-over';
import { formatMoney } from '@/core/format/numbers';
import { useSideTransfer } from '@/core/wallet/use-side-transfer';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

function Progress({ move, onForget }: { move: MoveOver; onForget(): void }) {
  const t = useWords(convertWords);
  const { go } = useNavigator();
  const { sent, arrived, isSpent } = useSideTransfer({ ...move, from: 'self' }).data ?? {};
  // Coins that were used some other way leave nothing to offer.
  const over = useIsFocused() && isSpent;
  useEffect(() => {
    if (over) onForget();
  }, [over, onForget]);
  if (!sent || sent.status === 'failed') return null;
  const amount = formatMoney(arrived?.amount ?? sent.amount, sent);
  return (
    <Notice
      tone={arrived ? 'up' : 'accent'}
      icon={arrived ? undefined : Clock}
      action={{ label: t('view'), onPress: () => go('ConvertFromWallet') }}
    >
      {t(arrived ? 'readyNotice' : 'movingNotice', { amount })}
    </Notice>
  );
}

/** The way back into the guided flow, on the Wallet tab. */
export function MoveNotice() {
  const { moving, forget } = useMoveOver();
  return moving && <Progress move={moving} onForget={forget} />;
}
