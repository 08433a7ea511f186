import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { compileSolidity } from '../../../dev/chains/evm/solidity';

// After changing the contract, run this file with `--update` to regenerate the bytecode.
test('order-filler.json is the compiled OrderFiller.sol', async () => {
  const source = await readFile(new URL('OrderFiller.sol', import.meta.url), 'utf8');
  const settings = { optimizer: { enabled: true }, metadata: { appendCBOR: false } };
  const getArtifact = await compileSolidity({ 'OrderFiller.sol': source }, { settings });
  const json = JSON.stringify({ bytecode: getArtifact('OrderFiller').bytecode }, null, 2);
  await expect(`${json}\n`).toMatchFileSnapshot('order-filler.json');
});
