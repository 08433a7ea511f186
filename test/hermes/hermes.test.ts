import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { transform } from '@swc/core';
import { build } from 'esbuild';
import { expect, onTestFinished, test, vi } from 'vitest';
import { hermesRunsHere, hermesTool } from './tools';
import { walletWork } from './wallet-work';

/** esbuild follows a package's `browser` field. Metro prefers its `react-native` field. */
const reactNativeField = {
  name: 'react-native-field',
  setup: ({ onLoad }) =>
    onLoad({ filter: /@exodus.bytes.*\.browser\.js$/ }, async (file) => ({
      contents: await readFile(file.path.replace('.browser.', '.native.')),
    })),
};

async function runOnHermes(entry) {
  const { outputFiles } = await build({
    entryPoints: [path.join(import.meta.dirname, entry)],
    bundle: true,
    write: false,
    target: 'es2020',
    conditions: ['react-native'],
    plugins: [reactNativeField],
    banner: { js: 'var self = globalThis;' },
  });
  // This VM predates classes and block scope. It has `**`, whose rewriting would break bigints.
  const { code } = await transform(outputFiles[0].text, {
    isModule: false,
    env: { targets: 'ie 11', exclude: ['transform-exponentiation-operator'] },
  });

  const folder = await mkdtemp(path.join(tmpdir(), 'sycee-hermes-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const script = path.join(folder, entry);
  await writeFile(script, code);
  const { stdout } = await promisify(execFile)(hermesTool('hermes'), ['-w', script]);
  return JSON.parse(stdout);
}

test.runIf(hermesRunsHere)(
  'keys, amounts, formatting and signing are right on Hermes',
  async () => {
    const results = await runOnHermes('main.js');

    expect(results.failed).toBeUndefined();
    expect(results).toMatchObject({
      addresses: {
        evm: '0x9858EfFD232B4033E47d90003D41EC34EcaEda94',
        chinese: '0xC76e30854248D3A32DDF963B83AF86CdB7F0e463',
        bitcoin: 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu',
      },
      amounts: ['0.5', '2500.75', '12.5', '1.999999999999999999', 'refused'],
      yen: '1512',
      requested: '10000000000000000',
      formatted: [
        '1,234,567.000000000000000001',
        '0.12345678',
        '+2.41%',
        '0x9d8A…5A4F',
        '0x9d8A 62f6 56a8',
        '17 Feb 2026 14:05',
        '2026年2月17日 14:05',
        '14:32',
      ],
      evm: { from: '0x9858EfFD232B4033E47d90003D41EC34EcaEda94', value: '999978000000000' },
      tron: { amount: '8.9' },
      dexOrder: {
        pay: '4500',
        minimum: '1.5',
        signer: '0x9858EfFD232B4033E47d90003D41EC34EcaEda94',
      },
      dexSwap: { nonces: [4, 5] },
      tradeAmounts: {
        otcCrypto: '108.518719',
        otcFee: '1',
        exchangeTotal: '4534.05',
        swapOutput: '0.019893',
      },
    });

    // With the same random bytes, Node signs the very same transactions.
    const random = vi.spyOn(crypto, 'getRandomValues').mockImplementation((bytes) => bytes.fill(7));
    onTestFinished(() => random.mockRestore());
    expect(results).toEqual(await walletWork());
  },
);
