// Prints the artifact of 1inch's Limit Order Protocol, which is published only as source.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { compileSolidity } from '../chains/evm/solidity';
import { repositoryRoot } from '../settings';

const findImport = (importPath: string) => ({
  contents: readFileSync(join(repositoryRoot, 'node_modules', importPath), 'utf8'),
});

const source = 'import "@1inch/limit-order-protocol-contract/contracts/LimitOrderProtocol.sol";';
const outputs = ['abi', 'evm.bytecode.object', 'evm.deployedBytecode.object'];

const getArtifact = await compileSolidity(
  { 'Protocol.sol': source },
  {
    settings: {
      viaIR: true,
      // The shortest optimiser sequence that avoids "stack too deep", to keep compilation fast.
      optimizer: { enabled: true, details: { yulDetails: { optimizerSteps: 'u' } } },
      outputSelection: { '*': { LimitOrderProtocol: outputs } },
    },
    findImport,
  },
);
console.log(JSON.stringify(getArtifact('LimitOrderProtocol')));
