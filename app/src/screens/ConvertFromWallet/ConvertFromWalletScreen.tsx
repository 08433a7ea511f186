import { useMoveOver } from '@/core/convert/use-move-over';
import { ChooseCoin } from './components/ChooseCoin';
import { FollowMove } from './components/FollowMove';

/** Choose and send, wait for the confirmations, then the quote: one screen that moves on by itself. */
export function ConvertFromWalletScreen() {
  const { moving, follow, forget } = useMoveOver();
  return moving ? <FollowMove move={moving} onForget={forget} /> : <ChooseCoin onSent={follow} />;
}
