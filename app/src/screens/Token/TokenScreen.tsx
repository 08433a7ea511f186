import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import { Section } from '@/components/Card';
import { CopyCard } from '@/components/CopyCard';
import { Hero } from '@/components/Hero';
import { List } from '@/components/List';
import { SwitchRow } from '@/components/ListRow';
import { Badge, ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { type ActionTile, ActionTiles } from '@/components/wallet/ActionTiles';
import { ActivityRow } from '@/components/wallet/ActivityRow';
import { PositionLogo } from '@/components/wallet/PositionRow';
import { groupAddress } from '@/core/format/addresses';
import { formatMoney } from '@/core/format/numbers';
import { type Position, railNames } from '@/core/wallet/positions';
import { type AnyTransaction, useActivity } from '@/core/wallet/use-activity';
import { useNetworks } from '@/core/wallet/use-positions';
import { useWorth } from '@/core/wallet/use-worth';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import type { ScreenProps } from '@/navigation/routes';
import type { Side } from '@/stores/settings';
import { useToken } from './hooks/use-token';

function Summary({ side, position }: { side: Side; position: Position }) {
  const t = useWords(walletWords);
  const { tokenId, asset, amount, token, rails } = position;
  const movable = useNetworks().data?.some(
    (network) => network.asset === asset && rails.some(({ chain }) => chain.key === network.chain),
  );
  const tiles: ActionTile[] = [
    { label: t('send'), icon: Send, opens: ['Send', { side, tokenId }] },
    { label: t('receive'), icon: ArrowDownToLine, opens: ['Receive', { side, tokenId }] },
  ];
  if (movable)
    tiles.push({
      label: t('move'),
      icon: ArrowLeftRight,
      opens: ['Send', { side, tokenId, toOwnSide: true }],
    });
  return (
    <>
      <Hero
        picture={<PositionLogo position={position} size={56} />}
        figure={formatMoney(amount, position)}
        caption={useWorth()(asset, amount) ?? t('priceUnknown')}
      >
        <Badge
          label={`${t(side === 'self' ? 'selfCustody' : 'custodial')} · ${railNames(position)}`}
        />
      </Hero>
      {!asset && <Notice tone="warn">{t('unverifiedWarning')}</Notice>}
      <ActionTiles tiles={tiles} />
      {token?.contract ? (
        <CopyCard
          label={t('contract')}
          value={token.contract}
          shown={groupAddress(token.contract)}
        />
      ) : null}
    </>
  );
}

export function TokenScreen({ params: { side, tokenId } }: ScreenProps<'Token'>) {
  const t = useWords(walletWords);
  const { source, shown, toggleShown, toggleError } = useToken(side, tokenId);
  const activity = useActivity(side, { tokenId });
  const header = (
    <>
      <Loaded from={source}>{(position) => <Summary side={side} position={position} />}</Loaded>
      {source.data?.token?.contract ? (
        <Section>
          <SwitchRow icon={Eye} title={t('showToken')} on={shown} onChange={toggleShown} />
        </Section>
      ) : null}
      <ErrorNotice error={toggleError} />
    </>
  );
  return (
    <Screen title={source.data?.name ?? t('tokens')} scroll={false}>
      <List<AnyTransaction>
        from={activity}
        header={header}
        keyOf={({ id }) => id}
        row={(transaction, index) => (
          <ActivityRow transaction={transaction} previous={activity.data?.[index - 1]} />
        )}
        empty={{ icon: ReceiptText, text: t('noActivity') }}
      />
    </Screen>
  );
}
