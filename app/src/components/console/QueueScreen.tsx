import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useState } from 'react';
import { List } from '../List';
import { ListRow, type ListRowProps } from '../ListRow';
import { Screen } from '../Screen';
import type { Source } from '../states';

interface QueueScreenProps<Case> {
  title: string;
  from: Source<readonly Case[]> & { loadMore?(): void };
  /** Said when nothing waits. */
  empty: string;
  header?: ReactNode;
  footer?: ReactNode;
  /** With an `onPress` of its own, the row does that in place of opening `sheet`. */
  row(item: Case): ListRowProps;
  sheet?(item: Case, close: () => void): ReactNode;
}

export function QueueScreen<Case extends { id: string }>(props: QueueScreenProps<Case>) {
  const { title, from, empty, header, footer, row, sheet } = props;
  const [opened, setOpened] = useState<Case>();
  return (
    <Screen title={title} scroll={false} footer={footer}>
      <List
        from={from}
        header={header}
        keyOf={({ id }) => id}
        empty={{ icon: Inbox, text: empty }}
        row={(item) => <ListRow card onPress={() => setOpened(item)} {...row(item)} />}
      />
      {opened && sheet?.(opened, () => setOpened(undefined))}
    </Screen>
  );
}
