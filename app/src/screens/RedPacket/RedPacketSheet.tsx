import type { Packet } from '@sycee/domain/api/chat-money';
import { Button } from '@/components/Button';
import { CoinLogo } from '@/components/CoinLogo';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { Loaded } from '@/components/states';
import { sizeToFit, Text } from '@/components/Text';
import { formatExact } from '@/core/format/numbers';
import { chatWords } from '@/locales/chat';
import { chatMoneyWords } from '@/locales/chat-money';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';
import { Claims } from './components/Claims';
import { Envelope } from './components/Envelope';
import { useOpening } from './hooks/use-opening';

export function RedPacketSheet({
  params: { id, greeting, claim = false },
  onClose,
}: SheetProps<'RedPacket'>) {
  const t = useWords(chatMoneyWords);
  const title = useWords(chatWords)('redpacket');
  const { packet, own, opening, justOpened, error, retry } = useOpening(id, claim);
  const share = opening ? undefined : own;

  function caption({ status }: Packet): string {
    if (opening) return t('opening');
    if (share) return t(justOpened ? 'credited' : 'openedBefore');
    return t(status === 'open' ? 'unopened' : status);
  }

  function contents(data: Packet) {
    const figure = share && `${formatExact(share.amount)} ${data.symbol}`;
    return (
      <>
        <Envelope
          from={t('packetFrom', { name: data.senderName })}
          greeting={greeting ?? title}
          opening={opening}
          won={justOpened}
          emblem={share && <CoinLogo asset={data.asset} symbol={data.symbol} size={64} />}
        >
          {figure ? (
            <Text size={sizeToFit(figure)} tone="on-packet" center>
              {figure}
            </Text>
          ) : null}
          <Text size={figure ? 'label' : 'button'} tone="on-packet" center>
            {caption(data)}
          </Text>
        </Envelope>
        {!opening && <Claims packet={data} />}
      </>
    );
  }

  const footer = error ? (
    <>
      <ErrorNotice error={error} />
      <Button label={t('retry')} needsConnection onPress={retry} />
    </>
  ) : (
    <Button kind="secondary" label={t('done')} onPress={onClose} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Loaded from={packet}>{contents}</Loaded>
    </Sheet>
  );
}
