import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import type { JsonFragment } from 'ethers';
import { sha256 } from '../../../server/src/runtime/secrets';
import { repositoryRoot } from '../../settings';

const CACHE_DIR = `${repositoryRoot}.dev/solc`;

export interface Artifact {
  abi: JsonFragment[];
  bytecode: string;
  runtime: string;
}

interface CompileOptions {
  settings?: object;
  findImport?(path: string): { contents: string } | { error: string };
}

interface CompilerOutput {
  errors?: { severity: string; formattedMessage: string }[];
  contracts: Record<
    string,
    Record<
      string,
      { abi: JsonFragment[]; evm: Record<'bytecode' | 'deployedBytecode', { object: string }> }
    >
  >;
}

async function compile(input: string, { findImport }: CompileOptions) {
  const { default: solc } = await import('solc');
  const output: CompilerOutput = JSON.parse(solc.compile(input, { import: findImport }));
  const errors = (output.errors ?? []).filter(({ severity }) => severity === 'error');
  if (errors.length > 0) throw new Error(errors.map((error) => error.formattedMessage).join('\n'));
  return Object.fromEntries(
    Object.values(output.contracts)
      .flatMap((file) => Object.entries(file))
      .map(([name, { abi, evm }]) => [
        name,
        { abi, bytecode: `0x${evm.bytecode.object}`, runtime: `0x${evm.deployedBytecode.object}` },
      ]),
  );
}

/** Compiles once for each set of sources and settings; after that the compiler is not even loaded. */
export async function compileSolidity(
  sources: Record<string, string>,
  options: CompileOptions = {},
) {
  const input = JSON.stringify({
    language: 'Solidity',
    sources: Object.fromEntries(
      Object.entries(sources).map(([name, content]) => [name, { content }]),
    ),
    settings: {
      // The legacy-fee chains run the rules from before EIP-1559.
      evmVersion: 'berlin',
      outputSelection: {
        '*': { '*': ['abi', 'evm.bytecode.object', 'evm.deployedBytecode.object'] },
      },
      ...options.settings,
    },
  });
  const file = `${CACHE_DIR}/${sha256(input)}.json`;
  if (!existsSync(file)) {
    const draft = `${file}.${randomUUID()}`;
    await mkdir(CACHE_DIR, { recursive: true });
    await writeFile(draft, JSON.stringify(await compile(input, options)));
    await rename(draft, file);
  }
  const artifacts: Record<string, Artifact> = JSON.parse(await readFile(file, 'utf8'));
  return (name: string): Artifact => {
    const artifact = artifacts[name];
    if (!artifact) throw new Error(`No contract is called ${name}`);
    return artifact;
  };
}

export const standInContracts = async () =>
  compileSolidity({
    'Tokens.sol': await readFile(new URL('Tokens.sol', import.meta.url), 'utf8'),
    'Helpers.sol': await readFile(new URL('Helpers.sol', import.meta.url), 'utf8'),
  });
