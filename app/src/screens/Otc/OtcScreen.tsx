import { useIsFocused } from '@react-navigation/native';
import { type Advert, listAdverts, listOrders, NFT_MARKET } from '@sycee/domain/api/otc';
import Handshake from 'lucide-react-native/icons/handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { List } from '@/components/List';
import { CountBadge, Notice } from '@/components/Notice';
import { TabScreen } from '@/components/Screen';
import { useMe, usePages } from '@/core/api/hooks';
import { useKycGate } from '@/core/otc/use-kyc-gate';
import { useSettings } from '@/core/services-context';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { AdvertCard } from './components/AdvertCard';
import { type AdvertFilter, AdvertFilters } from './components/AdvertFilters';
import { TakeAdvertSheet } from './components/TakeAdvertSheet';

export function OpenOrderCount() {
  const { data: orders } = usePages(listOrders, { query: { state: 'open' } });
  return <CountBadge count={orders?.length} />;
}

function KycGateNotice({ isPending }: { isPending: boolean }) {
  const t = useWords(otcWords);
  const { go } = useNavigator();
  const action = { label: t(isPending ? 'view' : 'verify'), onPress: () => go('Kyc') };
  return (
    <Notice icon={IdCard} action={action}>
      {t(isPending ? 'kycGatePending' : 'kycGate')}
    </Notice>
  );
}

export function OtcScreen() {
  const t = useWords(otcWords);
  const me = useMe();
  const { go } = useNavigator();
  const runIfVerified = useKycGate();
  const preferredFiat = useSettings(({ fiat }) => fiat);
  const [chosenFilter, setChosenFilter] = useState<Partial<AdvertFilter>>({});
  const [selectedAdvert, setSelectedAdvert] = useState<Advert>();
  const filter: AdvertFilter = {
    side: 'sell',
    asset: 'usdt',
    fiat: preferredFiat,
    ...chosenFilter,
  };
  // Re-enabling the query refetches it, so prices are current each time the tab regains focus.
  const adverts = usePages(listAdverts, { query: filter }, { enabled: useIsFocused() });

  const isOwn = ({ advertiser }: Advert) => advertiser.publicId === me?.publicId;
  const openAdvert = (advert: Advert) =>
    isOwn(advert) ? go('OtcAdvertForm', { id: advert.id }) : setSelectedAdvert(advert);
  const isSellingNft = filter.asset === NFT_MARKET && filter.side === 'buy';

  const actions = (
    <>
      <View>
        <IconButton icon={ReceiptText} label={t('myOrders')} onPress={() => go('OtcOrders')} />
        <View className="pointer-events-none absolute top-0 right-0">
          <OpenOrderCount />
        </View>
      </View>
      <IconButton icon={Megaphone} label={t('myAdverts')} onPress={() => go('OtcAdverts')} />
    </>
  );
  return (
    <TabScreen title={t('title')} actions={actions} scroll={false}>
      <AdvertFilters
        filter={filter}
        onChange={(change) => setChosenFilter({ ...chosenFilter, ...change })}
      />
      <List
        from={adverts}
        keyOf={({ id }) => id}
        header={
          me &&
          me.kycStatus !== 'approved' && <KycGateNotice isPending={me.kycStatus === 'pending'} />
        }
        empty={{
          icon: Handshake,
          text: t(isSellingNft ? 'nftSellHint' : 'noAdverts'),
          action: {
            label: t('postAdvert'),
            onPress: () => runIfVerified(() => go('OtcAdvertForm')),
          },
        }}
        row={(advert) => (
          <AdvertCard
            advert={advert}
            isOwn={isOwn(advert)}
            onPress={() => runIfVerified(() => openAdvert(advert))}
          />
        )}
      />
      {selectedAdvert && (
        <TakeAdvertSheet
          initialAdvert={selectedAdvert}
          onClose={() => setSelectedAdvert(undefined)}
        />
      )}
    </TabScreen>
  );
}
