interface VerifiedAsset {
  asset: string;
  symbol: string;
  name: string;
  /** By chain key. */
  on: Record<string, [contract: string, decimals: number]>;
}

// biome-ignore format: one contract a line
export const verifiedAssets: VerifiedAsset[] = [
  { asset: 'usdt', symbol: 'USDT', name: 'Tether', on: {
    ethereum: ['0xdAC17F958D2ee523a2206206994597C13D831ec7', 6],
    bsc: ['0x55d398326f99059fF775485246999027B3197955', 18],
    polygon: ['0xc2132D05D31c914a87C6611C10748AEb04B58e8F', 6],
    avalanche: ['0x9702230A8Ea53601f5cD2dc00fDBc13d4dF4A8c7', 6],
    celo: ['0x48065fbBE25f71C9282ddf5e1cD6D6A887483D5e', 6],
    base: ['0xfde4C96c8593536E31F229EA8f37b2ADa2699bb2', 6],
    tron: ['TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t', 6],
  } },
  { asset: 'usdc', symbol: 'USDC', name: 'USD Coin', on: {
    ethereum: ['0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48', 6],
    base: ['0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913', 6],
    bsc: ['0x8AC76a51cc950d9822D68b83fE1Ad97B32Cd580d', 18],
    polygon: ['0x3c499c542cEF5E3811e1192ce70d8cC03d5c3359', 6],
    arbitrum: ['0xaf88d065e77c8cC2239327C5EDb3A432268e5831', 6],
    optimism: ['0x0b2C639c533813f4Aa9D7837CAf62653d097Ff85', 6],
    avalanche: ['0xB97EF9Ef8734C71904D8002F8b6Bc66Dd9c48a6E', 6],
    celo: ['0xcebA9300f2b948710d2653dD7B07f33A8B32118C', 6],
    linea: ['0x176211869cA2b568f2A7D4EE941E073a821EE1ff', 6],
    unichain: ['0x078D782b760474a361dDA0AF3839290b0EF57AD6', 6],
    sonic: ['0x29219dd400f2Bf60E5a23d13Be72B486D4038894', 6],
    worldchain: ['0x79A02482A880bCE3F13e09Da970dC34db4CD24d1', 6],
    hyperevm: ['0xb88339CB7199b77E23DB6E890353E22632Ba630f', 6],
    sei: ['0xe15fC38F6D8c56aF07bbCBe3BAf5708A2Bf42392', 6],
    monad: ['0x754704Bc059F8C67012fEd69BC8A327a5aafb603', 6],
  } },
  { asset: 'dai', symbol: 'DAI', name: 'Dai', on: {
    ethereum: ['0x6B175474E89094C44Da98b954EedeAC495271d0F', 18],
    base: ['0x50c5725949A6F0c72E6C4a641F24049A917DB0Cb', 18],
    bsc: ['0x1AF3F329e8BE154074D8769D1FFa4eE058B1DBc3', 18],
    polygon: ['0x8f3Cf7ad23Cd3CaDbD9735AFf958023239c6A063', 18],
    arbitrum: ['0xDA10009cBd5D07dd0CeCc66161FC93D7c9000da1', 18],
    optimism: ['0xDA10009cBd5D07dd0CeCc66161FC93D7c9000da1', 18],
  } },
  { asset: 'usdt0', symbol: 'USDT0', name: 'USDT0', on: {
    arbitrum: ['0xFd086bC7CD5C481DCC9C85ebE478A1C0b69FCbb9', 6],
    optimism: ['0x01bFF41798a0BcF287b996046Ca68b395DbC1071', 6],
    unichain: ['0x9151434b16b9763660705744891fA906F660EcC5', 6],
  } },
  { asset: 'usdt-bridged', symbol: 'USDT', name: 'Bridged Tether', on: {
    optimism: ['0x94b008aA00579c1307B0EF2c499aD98a8ce58e58', 6],
    linea: ['0xA219439258ca9da29E9Cc4cE5596924745e12B93', 6],
  } },
  { asset: 'usdc-bridged', symbol: 'USDC.e', name: 'Bridged USD Coin', on: {
    polygon: ['0x2791Bca1f2de4661ED88A30C99A7a9449Aa84174', 6],
    arbitrum: ['0xFF970A61A04b1cA14834A43f5dE4533eBDDB5CC8', 6],
    optimism: ['0x7F5c764cBc14f9669B88837ca1490cCa17c31607', 6],
    avalanche: ['0xA7D7079b0FEaD91F3e65f86E8915Cb59c1a4C664', 6],
  } },
  { asset: 'usdbc', symbol: 'USDbC', name: 'USD Base Coin', on: { base: ['0xd9aAEc86B65D86f6A7B5B1b0c42FFA531710b6CA', 6] } },
  { asset: 'weth', symbol: 'WETH', name: 'Wrapped Ether', on: {
    ethereum: ['0xC02aaA39b223FE8D0A0e5C4F27eAD9083C756Cc2', 18],
    base: ['0x4200000000000000000000000000000000000006', 18],
    arbitrum: ['0x82aF49447D8a07e3bd95BD0d56f35241523fBab1', 18],
    optimism: ['0x4200000000000000000000000000000000000006', 18],
    unichain: ['0x4200000000000000000000000000000000000006', 18],
    linea: ['0xe5D7C2a44FfDDf6b295A15c148167daaAf5Cf34f', 18],
  } },
  { asset: 'weth-bridged', symbol: 'WETH', name: 'Bridged Ether', on: {
    bsc: ['0x2170Ed0880ac9A755fd29B2688956BD959F933F8', 18],
    polygon: ['0x7ceB23fD6bC0adD59E62ac25578270cFf1b9f619', 18],
    avalanche: ['0x49D5c2BdFfac6CE2BFdB6640F4F80f226bc10bAB', 18],
  } },
  { asset: 'wbtc', symbol: 'WBTC', name: 'Wrapped Bitcoin', on: { ethereum: ['0x2260FAC5E5542a773Aa44fBCfeDf7C193bc2C599', 8] } },
  { asset: 'wbtc-bridged', symbol: 'WBTC', name: 'Bridged Wrapped Bitcoin', on: {
    polygon: ['0x1BFD67037B42Cf73acF2047067bd4F2C47D9BfD6', 8],
    arbitrum: ['0x2f2a2543B76A4166549F7aaB2e75Bef0aefC5B0f', 8],
    optimism: ['0x68f180fcCe6836688e9084f035309E29Bf0A2095', 8],
  } },
  { asset: 'cbbtc', symbol: 'cbBTC', name: 'Coinbase Wrapped BTC', on: {
    ethereum: ['0xcbB7C0000aB88B473b1f5aFd9ef808440eed33Bf', 8],
    base: ['0xcbB7C0000aB88B473b1f5aFd9ef808440eed33Bf', 8],
    arbitrum: ['0xcbB7C0000aB88B473b1f5aFd9ef808440eed33Bf', 8],
  } },
  { asset: 'btcb', symbol: 'BTCB', name: 'Binance-Peg Bitcoin', on: { bsc: ['0x7130d2A12B9BCbFAe4f2634d864A1Ee1Ce3Ead9c', 18] } },
  { asset: 'wbnb', symbol: 'WBNB', name: 'Wrapped BNB', on: { bsc: ['0xbb4CdB9CBd36B01bD1cBaEBF2De08d9173bc095c', 18] } },
  { asset: 'wavax', symbol: 'WAVAX', name: 'Wrapped AVAX', on: { avalanche: ['0xB31f66AA3C1e785363F0875A1B74E27b85FD66c7', 18] } },
  { asset: 'link', symbol: 'LINK', name: 'Chainlink', on: { ethereum: ['0x514910771AF9Ca656af840dff83E8264EcF986CA', 18] } },
  { asset: 'uni', symbol: 'UNI', name: 'Uniswap', on: { ethereum: ['0x1f9840a85d5aF5bf1D1762F925BDADdC4201F984', 18] } },
  { asset: 'aave', symbol: 'AAVE', name: 'Aave', on: { ethereum: ['0x7Fc66500c84A76Ad7e9c93437bFc5Ac33E2DDaE9', 18] } },
  { asset: 'crv', symbol: 'CRV', name: 'Curve DAO', on: { ethereum: ['0xD533a949740bb3306d119CC777fa900bA034cd52', 18] } },
  { asset: 'ldo', symbol: 'LDO', name: 'Lido DAO', on: { ethereum: ['0x5A98FcBEA516Cf06857215779Fd812CA3beF1B32', 18] } },
  { asset: 'comp', symbol: 'COMP', name: 'Compound', on: { ethereum: ['0xc00e94Cb662C3520282E6f5717214004A7f26888', 18] } },
  { asset: 'mkr', symbol: 'MKR', name: 'Maker', on: { ethereum: ['0x9f8F72aA9304c8B593d555F12eF6589cC3A579A2', 18] } },
  { asset: 'snx', symbol: 'SNX', name: 'Synthetix', on: { ethereum: ['0xC011a73ee8576Fb46F5E1c5751cA3B9Fe0af2a6F', 18] } },
  { asset: 'sushi', symbol: 'SUSHI', name: 'Sushi', on: { ethereum: ['0x6B3595068778DD592e39A122f4f5a5cF09C90fE2', 18] } },
  { asset: '1inch', symbol: '1INCH', name: '1inch', on: { ethereum: ['0x111111111117dC0aa78b770fA6A738034120C302', 18] } },
  { asset: 'yfi', symbol: 'YFI', name: 'yearn.finance', on: { ethereum: ['0x0bc529c00C6401aEF6D220BE8C6Ea1667F6Ad93e', 18] } },
  { asset: 'bal', symbol: 'BAL', name: 'Balancer', on: { ethereum: ['0xba100000625a3754423978a60c9317c58a424e3D', 18] } },
  { asset: 'grt', symbol: 'GRT', name: 'The Graph', on: { ethereum: ['0xc944E90C64B2c07662A292be6244BDf05Cda44a7', 18] } },
  { asset: 'ens', symbol: 'ENS', name: 'Ethereum Name Service', on: { ethereum: ['0xC18360217D8F7Ab5e7c516566761Ea12Ce7F9D72', 18] } },
  { asset: 'shib', symbol: 'SHIB', name: 'Shiba Inu', on: { ethereum: ['0x95aD61b0a150d79219dCF64E1E6Cc01f0B64C4cE', 18] } },
  { asset: 'pepe', symbol: 'PEPE', name: 'Pepe', on: { ethereum: ['0x6982508145454Ce325dDbE47a25d4ec3d2311933', 18] } },
  { asset: 'pyusd', symbol: 'PYUSD', name: 'PayPal USD', on: { ethereum: ['0x6c3ea9036406852006290770BEdFcAbA0e23A0e8', 6] } },
  { asset: 'arb', symbol: 'ARB', name: 'Arbitrum', on: { arbitrum: ['0x912CE59144191C1204E64559FE8253a0e49E6548', 18] } },
  { asset: 'op', symbol: 'OP', name: 'Optimism', on: { optimism: ['0x4200000000000000000000000000000000000042', 18] } },
  { asset: 'cake', symbol: 'CAKE', name: 'PancakeSwap', on: { bsc: ['0x0E09FaBB73Bd3Ade0a17ECC321fD13a19e81cE82', 18] } },
  { asset: 'aero', symbol: 'AERO', name: 'Aerodrome', on: { base: ['0x940181a94A35A4569E4529A3CDfB74e38FD98631', 18] } },
];
