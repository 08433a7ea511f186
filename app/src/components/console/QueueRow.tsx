import { getWaitingCounts } from '@sycee/domain/api/operator';
import { SECOND } from '@sycee/domain/time';
import { useApi } from '@/core/api/hooks';
import { ListRow, type ListRowProps } from '../ListRow';
import { CountBadge } from '../Notice';

const RECOUNT_MS = 15 * SECOND;

/** A row of the console's home. `queue` is a key of the server feature's `waiting`. */
export function QueueRow({ queue, ...row }: ListRowProps & { queue: string }) {
  const { data } = useApi(getWaitingCounts, undefined, { refetchInterval: RECOUNT_MS });
  return <ListRow {...row} mark={<CountBadge count={data?.[queue]} />} />;
}
