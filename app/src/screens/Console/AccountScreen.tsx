import {
  findAccounts,
  getAccount,
  listAuditLog,
  setAccountFrozen,
} from '@sycee/domain/api/operator';
import { groupPublicId } from '@sycee/domain/public-id';
import IdCard from 'lucide-react-native/icons/id-card';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button, IconButton } from '@/components/Button';
import { Card, Detail, Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { DecisionSheet } from '@/components/console/DecisionSheet';
import { Hero } from '@/components/Hero';
import { ListRow } from '@/components/ListRow';
import { Badge, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { formatMoney } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { consoleWords } from '@/locales/console';
import { kycWords } from '@/locales/kyc';
import { useDates, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';

export function AccountScreen({ params }: ScreenProps<'ConsoleAccount'>) {
  const t = useWords(consoleWords);
  const kycText = useWords(kycWords);
  const dates = useDates();
  const { api } = useServices();
  const { go } = useNavigator();
  const loading = useApi(getAccount, { params });
  const account = loading.data;
  const [change, setChange] = useState<'freeze' | 'unfreeze'>();
  const offered = account?.frozen ? 'unfreeze' : 'freeze';

  return (
    <Screen
      title={t('account')}
      actions={
        account && (
          <IconButton
            icon={ScrollText}
            label={t('auditLog')}
            onPress={() => go('AuditLog', { query: account.publicId })}
          />
        )
      }
      footer={
        account && (
          <Button
            kind={account.frozen ? 'primary' : 'danger'}
            label={t(offered)}
            needsConnection
            onPress={() => setChange(offered)}
          />
        )
      }
    >
      <Loaded from={loading}>
        {({ displayName, email, frozen, publicId, role, kycStatus, createdAt, balances }) => (
          <>
            <Hero
              picture={<Avatar name={displayName} size={72} />}
              figure={displayName}
              caption={email}
            >
              <Badge tone={frozen ? 'down' : 'up'} label={t(frozen ? 'frozen' : 'active')} />
            </Hero>
            <Card>
              <Detail label={t('syceeId')} value={groupPublicId(publicId)} />
              <Detail label={t('role')} value={t(role)} />
              <Detail label={t('joined')} value={dates.date(createdAt)} />
            </Card>
            <Section>
              <ListRow
                icon={IdCard}
                title={kycText('title')}
                note={kycText(kycStatus)}
                onPress={() => go('KycQueue', { userId: params.id })}
              />
            </Section>
            <Section title={t('balances')}>
              {balances.length === 0 && <ListRow tone="muted" title={t('noBalances')} />}
              {balances.map((held) => (
                <ListRow
                  key={held.tokenId}
                  leading={<CoinLogo asset={held.tokenId} symbol={held.symbol} size={32} />}
                  title={formatMoney(held.amount, held)}
                />
              ))}
            </Section>
          </>
        )}
      </Loaded>
      {account && change && (
        <DecisionSheet
          title={t(change)}
          partyIds={[account.id]}
          approve={change === 'unfreeze' && { label: t(change), needsNote: true }}
          reject={change === 'freeze' && { label: t(change) }}
          noteHint={t('noteForLog')}
          refreshes={[getAccount, findAccounts, listAuditLog]}
          onDecide={({ note }) =>
            api.call(setAccountFrozen, { params, body: { frozen: change === 'freeze', note } })
          }
          onClose={() => setChange(undefined)}
        >
          <Hero figure={account.displayName} caption={groupPublicId(account.publicId)} />
          <Notice tone="warn">{t(`${change}Text`)}</Notice>
        </DecisionSheet>
      )}
    </Screen>
  );
}
