type Pool = [chain: string, token: string, quote: string, address: string];

/** Uniswap V3 pools of verified tokens. Each address follows from the factory, pair and fee. */
export const defaultPools: Pool[] = [
  ['ethereum', 'weth', 'usdc', '0x88e6A0c2dDD26FEEb64F039a2c41296FcB3f5640'],
  ['ethereum', 'usdt', 'usdc', '0x3416cF6C708Da44DB2624D63ea0AAef7113527C6'],
  ['ethereum', 'dai', 'usdc', '0x5777d92f208679DB4b9778590Fa3CAB3aC9e2168'],
  ['ethereum', 'wbtc', 'weth', '0x4585FE77225b41b697C938B018E2Ac67Ac5a20c0'],
  ['ethereum', 'uni', 'weth', '0x1d42064Fc4Beb5F8aAF85F4617AE8b3b5B8Bd801'],
  ['ethereum', 'link', 'weth', '0xa6Cc3C2531FdaA6Ae1A3CA84c2855806728693e8'],
  ['ethereum', 'aave', 'weth', '0x5aB53EE1d50eeF2C1DD3d5402789cd27bB52c1bB'],
  ['ethereum', 'ldo', 'weth', '0xa3f558aebAecAf0e11cA4b2199cC5Ed341edfd74'],
  ['base', 'weth', 'usdc', '0xd0b53D9277642d899DF5C87A3966A349A798F224'],
  ['arbitrum', 'weth', 'usdc', '0xC6962004f452bE9203591991D15f6b388e09E8D0'],
  ['arbitrum', 'arb', 'weth', '0xC6F780497A95e246EB9449f5e4770916DCd6396A'],
];
