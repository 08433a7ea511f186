import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { formatHoldings } from '@/core/accounts/format-holdings';
import { useWallets } from '@/core/accounts/use-accounts';
import type { Wallet } from '@/core/vault/vault-file';
import { coinSearchWords } from '@/locales/coin-search';
import { onboardingWords } from '@/locales/onboarding';
import { useWords } from '@/locales/use-words';
import { useCoinSearch } from '../hooks/use-coin-search';

interface FoundAccountsSheetProps {
  search: ReturnType<typeof useCoinSearch>;
  onClose(): void;
}

function FoundAccountsSheet({ search, onClose }: FoundAccountsSheetProps) {
  const t = useWords(coinSearchWords);
  const tOnboarding = useWords(onboardingWords);
  const { found, selectedSlots, saving } = search;
  const footer = (
    <>
      <Button
        label={tOnboarding('addAccounts', { count: selectedSlots.length })}
        disabled={selectedSlots.length === 0}
        busy={saving.busy}
        onPress={search.addSelected}
      />
      <Button
        kind="secondary"
        label={t('discard')}
        disabled={saving.busy}
        onPress={search.discardResult}
      />
    </>
  );
  return (
    <Sheet short title={t('title')} onClose={onClose} footer={footer}>
      <Text tone="muted">{t('lead')}</Text>
      <Section>
        {found.map(({ slot, holdings }) => (
          <SwitchRow
            key={slot.index}
            title={t('accountNumber', { number: slot.index + 1 })}
            subtitle={formatHoldings(holdings)}
            on={selectedSlots.includes(slot)}
            onChange={(isSelected) => search.setSelected(slot.index, isSelected)}
          />
        ))}
      </Section>
      <ErrorNotice error={saving.error} />
    </Sheet>
  );
}

function CoinSearchNotice({ wallet }: { wallet: Wallet }) {
  const t = useWords(coinSearchWords);
  const search = useCoinSearch(wallet);
  const [isSheetOpen, setSheetOpen] = useState(false);

  if (!search.hasEnded) {
    return search.error ? (
      <Notice tone="warn" action={{ label: t('retry'), onPress: search.retry }}>
        {t('failed')}
      </Notice>
    ) : (
      <Notice icon={Search}>{t('searching')}</Notice>
    );
  }
  if (search.found.length === 0) return null;
  return (
    <>
      <Notice tone="up" action={{ label: t('view'), onPress: () => setSheetOpen(true) }}>
        {t('found', { count: search.found.length })}
      </Notice>
      {isSheetOpen && <FoundAccountsSheet search={search} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

/** The part of import discovery that takes minutes, and so ends on the Wallet tab. */
export function CoinSearchNotices() {
  return useWallets().map((wallet) => {
    const [firstCandidate] = wallet.candidates;
    if (!firstCandidate) return null;
    // A new key for each round resets the sheet and its selection.
    return <CoinSearchNotice key={`${wallet.id}/${firstCandidate.slot.index}`} wallet={wallet} />;
  });
}
