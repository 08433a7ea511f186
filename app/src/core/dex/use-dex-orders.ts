import { getDexOrder } from '@sycee/domain/api/dex';
import { useApi } from '../api/hooks';

/** The `dexOrderUpdated` socket event keeps the result current. */
export const useDexOrder = (id: string | undefined) =>
  useApi(getDexOrder, { params: { id: id ?? '' } }, { enabled: id !== undefined });
