import { Portal, PortalHost } from '@gorhom/portal';
import { getWaitingCounts } from '@sycee/domain/api/operator';
import { useApi } from '@/core/api/hooks';
import { ListRow, type ListRowProps } from '../ListRow';
import { CountBadge } from '../Notice';

const QUEUES = 'console-queues';

/** Where the console's home gathers every feature's `QueueRow`s, above their settings. */
export const QueueRows = () => <PortalHost name={QUEUES} />;

/** For a feature's `ConsoleRows`. `queue` is a key of the server feature's `waiting`. */
export function QueueRow({ queue, ...row }: ListRowProps & { queue: string }) {
  const { data } = useApi(getWaitingCounts);
  return (
    <Portal hostName={QUEUES}>
      <ListRow {...row} mark={<CountBadge count={data?.[queue]} />} />
    </Portal>
  );
}
