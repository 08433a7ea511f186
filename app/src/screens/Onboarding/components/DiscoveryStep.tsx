import type { Slot } from '@sycee/domain/keys/derive';
import type { Secret } from '@sycee/domain/keys/secret';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { type StepProps, StepScreen } from '@/components/StepScreen';
import { Skeleton } from '@/components/states';
import { Text } from '@/components/Text';
import { formatHoldings } from '@/core/accounts/format-holdings';
import { shortAddress } from '@/core/format/addresses';
import { onboardingWords } from '@/locales/onboarding';
import { useWords } from '@/locales/use-words';
import { useDiscovery } from '../hooks/use-discovery';

interface DiscoveryStepProps extends StepProps {
  secret: Secret;
  onDone(slots: Slot[]): unknown;
}

export function DiscoveryStep({ secret, onDone, ...step }: DiscoveryStepProps) {
  const t = useWords(onboardingWords);
  const { progress, discovery, chosen, saving, choose, searchAgain, add } = useDiscovery(
    secret,
    onDone,
  );

  if (!discovery) {
    return (
      <StepScreen {...step} title={t('searchingTitle')} lead={t('searchingLead')}>
        <View className="h-1.5 overflow-hidden rounded-full bg-line">
          <View
            className="h-full rounded-full bg-accent"
            style={{ width: `${(100 * progress.checked) / progress.total}%` }}
          />
        </View>
        <Text size="label" tone="muted" center tabular>
          {t('checked', progress)}
        </Text>
        <Skeleton rows={3} />
      </StepScreen>
    );
  }

  const footer = (
    <Button
      label={t('addAccounts', { count: chosen.length })}
      disabled={chosen.length === 0}
      busy={saving.busy}
      onPress={add}
    />
  );
  return (
    <StepScreen {...step} title={t('foundTitle')} lead={t('foundLead')} footer={footer}>
      <ErrorNotice error={saving.error} />
      {!discovery.complete && (
        <Notice tone="warn" action={{ label: t('retry'), onPress: searchAgain }}>
          {t('searchIncomplete')}
        </Notice>
      )}
      <Section>
        {discovery.found.map((account) => (
          <SwitchRow
            key={account.address}
            title={
              shortAddress(account.address) +
              (account.slot.style === 'ledger' ? ` · ${t('ledgerStyle')}` : '')
            }
            subtitle={
              formatHoldings(account.holdings) ||
              t(discovery.complete ? 'nothingHeld' : 'balanceUnknown')
            }
            on={chosen.includes(account)}
            onChange={(on) => choose(account.address, on)}
          />
        ))}
      </Section>
      <Notice>{t('coinsLater')}</Notice>
    </StepScreen>
  );
}
