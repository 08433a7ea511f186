import { createChatWorkloads } from './chat';
import { createConversionWorkload } from './conversions';
import { createDepositWorkload } from './deposits';
import { createExchangeWorkload } from './exchange';
import { createMerchantWorkload } from './merchant';
import { createOtcWorkload } from './otc';
import { createSwapWorkload } from './swaps';
import { createTransferWorkload } from './transfers';
import { createWithdrawalWorkload } from './withdrawals';

/**
 * A workload has a relative `weight`, `runOperation`, which records each acknowledged reply in the
 * balance model, and optionally `settleOperations`, which waits for asynchronous results at the end.
 */
export const createWorkloads = async (context) => ({
  transfers: createTransferWorkload(context),
  conversions: await createConversionWorkload(context),
  deposits: createDepositWorkload(context),
  withdrawals: createWithdrawalWorkload(context),
  exchangeOrders: createExchangeWorkload(context),
  swaps: createSwapWorkload(context),
  merchantPayments: await createMerchantWorkload(context),
  otcOrders: await createOtcWorkload(context),
  ...(await createChatWorkloads(context)),
});
