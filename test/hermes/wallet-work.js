import { parseAddress, parseAmount, parsePhrase } from '@sycee/domain';
import { receiveAddress } from '@sycee/domain/addresses/coin-key';
import { parsePaymentRequest, requestedAmount } from '@sycee/domain/addresses/payment-request';
import { bitcoin, litecoin } from '@sycee/domain/chains/utxo-chains';
import { orRefusal } from '@sycee/domain/errors';
import { evmFactsSchema } from '@sycee/domain/evm/facts';
import { planEvmSend } from '@sycee/domain/evm/plan';
import { readSigned, signEvm } from '@sycee/domain/evm/sign';
import { keyTree } from '@sycee/domain/keys/derive';
import { keySourceOf } from '@sycee/domain/keys/secret';
import { atRate, toDecimal } from '@sycee/domain/money/units';
import { planTronSend } from '@sycee/domain/tron/plan-send';
import { signTron } from '@sycee/domain/tron/sign';
import { fundPayment } from '@sycee/domain/utxo/fund-payment';
import { signPayment } from '@sycee/domain/utxo/sign';
import { groupAddress, shortAddress } from '../../app/src/core/format/addresses';
import { dateFormats, formatCountdown } from '../../app/src/core/format/dates';
import { formatAmount, formatChange, formatExact } from '../../app/src/core/format/numbers';
import { scriptCrypto } from '../../dev/device/script-crypto';
import { calculateTradeAmounts, signDexOrder, signDexSwap } from './trading';

const payee = '0x9d8A62f656a8d1615C1294fd71e9CFb3E4855A4F';
const request = `ethereum:${payee}@8453?value=1e16`;

async function account(typed) {
  const secret = { kind: 'phrase', phrase: parsePhrase(typed), passphrase: '' };
  return keyTree(await keySourceOf(secret, scriptCrypto.pbkdf2Sha512));
}

function sendEverythingOnBase(keys, keyAt) {
  const { chain, to } = parsePaymentRequest(request);
  const facts = evmFactsSchema.parse({
    family: 'evm',
    chainId: 8453,
    nonce: 4,
    balance: '1000000000000000',
    gas: '21000',
    baseFee: '0',
    tips: { slow: '1000000', normal: '1000000', fast: '1000000' },
    l1Fee: '1000000000',
    token: null,
  });
  const token = { contract: null, decimals: 18 };
  const plan = planEvmSend({
    chain,
    facts,
    token,
    from: keys.evm,
    to,
    amount: 'max',
    speed: 'normal',
  });
  const { signed } = signEvm(plan, keyAt);
  const { from, call } = readSigned(chain, signed);
  return { signed, from, value: String(call.value) };
}

function spendEveryScript(keyAt) {
  const coins = ['wpkh', 'sh-wpkh', 'pkh', 'tr'].map((script, vout) => ({
    hash: 'ab'.repeat(32),
    vout,
    value: 50_000n,
    script,
  }));
  const to = '37VucYSaXLCAsxYyAPfbSi9eh4iEcbShgf';
  const payment = fundPayment({
    chain: bitcoin,
    coins,
    to,
    changeTo: to,
    amount: 'max',
    feeRate: 2_000,
  });
  return signPayment(payment, ({ script }) =>
    keyAt({ family: 'utxo', chain: 'bitcoin', script, change: false, index: 0 }),
  );
}

function sendTrx(keys, keyAt, to) {
  const facts = {
    family: 'tron',
    referenceBlock: `0000000003938700${'cd'.repeat(24)}`,
    time: 1_800_000_000_000,
    salt: 1,
    senderActive: true,
    recipientActive: false,
    balance: '10000000',
    tokenBalance: '0',
    freeBandwidth: 600,
    stakedBandwidth: 0,
    energy: 0,
    energyNeeded: 0,
    prices: { bandwidth: 1_000, energy: 100, activation: 1_000_000, activationBandwidth: 100_000 },
  };
  const plan = planTronSend({ facts, from: keys.tron, to, contract: null, amount: 'max' });
  return { ...signTron(plan, keyAt), amount: toDecimal(plan.amount, 6) };
}

/** Runs unchanged on Node and on Hermes. */
export async function walletWork() {
  const english = await account(`${'Abandon,\u3000'.repeat(11)}ABOUT`);
  const chinese = (await account(`${'的'.repeat(11)}在`)).addresses();
  const keys = english.accountKeys();
  const keyAt = english.privateKeys();
  const afternoon = new Date(2026, 1, 17, 14, 5);

  return {
    addresses: {
      evm: parseAddress(keys.evm.toLowerCase(), 'ethereum'),
      chinese: chinese.evm,
      bitcoin: receiveAddress(bitcoin, keys.coins, 0),
      litecoin: receiveAddress(litecoin, keys.coins, 0),
      tron: keys.tron,
    },
    amounts: ['0,5', '2,500.75', '１２。５', '1.999999999999999999', '2,500'].map((typed) => {
      const amount = orRefusal(() => parseAmount(typed, 18));
      return typeof amount === 'bigint' ? toDecimal(amount, 18) : 'refused';
    }),
    yen: String(atRate(parseAmount('10', 6), 6, parseAmount('151.237', 18), 0, 'down')),
    requested: String(requestedAmount(parsePaymentRequest(request), 18)),
    formatted: [
      formatExact('1234567.000000000000000001'),
      formatAmount('0.123456789'),
      formatChange(2.414),
      shortAddress(payee),
      groupAddress('0x9d8A62f656a8'),
      dateFormats('en').dateTime(afternoon),
      dateFormats('zh').dateTime(afternoon),
      formatCountdown(872_000),
    ],
    evm: sendEverythingOnBase(keys, keyAt),
    bitcoin: spendEveryScript(keyAt),
    tron: sendTrx(keys, keyAt, chinese.tron),
    dexOrder: signDexOrder(keys.evm, keyAt),
    dexSwap: signDexSwap(keys.evm, keyAt),
    tradeAmounts: calculateTradeAmounts(),
  };
}
