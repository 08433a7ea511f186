import type { AccountSummary } from '@sycee/domain/api/operator';
import { groupPublicId } from '@sycee/domain/public-id';
import { consoleWords } from '@/locales/console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { Badge } from '../Notice';

/** Opens the account's page. In a sheet, `onLeave` closes the sheet first. */
export function AccountRow({ account, onLeave }: { account: AccountSummary; onLeave?(): void }) {
  const t = useWords(consoleWords);
  const { go } = useNavigator();
  return (
    <ListRow
      card
      leading={<Avatar name={account.displayName} />}
      title={account.displayName}
      subtitle={`${groupPublicId(account.publicId)} · ${account.email}`}
      mark={account.frozen && <Badge tone="down" label={t('frozen')} />}
      onPress={() => {
        onLeave?.();
        go('ConsoleAccount', { id: account.id });
      }}
    />
  );
}
