import apechain from '@web3icons/core/svgs/networks/background/apechain.svg.js';
import berachain from '@web3icons/core/svgs/networks/background/berachain.svg.js';
import blast from '@web3icons/core/svgs/networks/background/blast.svg.js';
import bob from '@web3icons/core/svgs/networks/background/bob.svg.js';
import celo from '@web3icons/core/svgs/networks/background/celo.svg.js';
import cronos from '@web3icons/core/svgs/networks/background/cronos.svg.js';
import fantom from '@web3icons/core/svgs/networks/background/fantom.svg.js';
import flare from '@web3icons/core/svgs/networks/background/flare.svg.js';
import fraxtal from '@web3icons/core/svgs/networks/background/fraxtal.svg.js';
import gnosis from '@web3icons/core/svgs/networks/background/gnosis.svg.js';
import hyperevm from '@web3icons/core/svgs/networks/background/hyper-evm.svg.js';
import ink from '@web3icons/core/svgs/networks/background/ink.svg.js';
import kaia from '@web3icons/core/svgs/networks/background/kaia.svg.js';
import kava from '@web3icons/core/svgs/networks/background/kava.svg.js';
import linea from '@web3icons/core/svgs/networks/background/linea.svg.js';
import metis from '@web3icons/core/svgs/networks/background/metis-andromeda.svg.js';
import mode from '@web3icons/core/svgs/networks/background/mode.svg.js';
import monad from '@web3icons/core/svgs/networks/background/monad.svg.js';
import plasma from '@web3icons/core/svgs/networks/background/plasma.svg.js';
import polygon from '@web3icons/core/svgs/networks/background/polygon.svg.js';
import rootstock from '@web3icons/core/svgs/networks/background/rootstock.svg.js';
import scroll from '@web3icons/core/svgs/networks/background/scroll.svg.js';
import sei from '@web3icons/core/svgs/networks/background/sei-network.svg.js';
import soneium from '@web3icons/core/svgs/networks/background/soneium.svg.js';
import sonic from '@web3icons/core/svgs/networks/background/sonic.svg.js';
import taiko from '@web3icons/core/svgs/networks/background/taiko.svg.js';
import unichain from '@web3icons/core/svgs/networks/background/unichain.svg.js';
import worldchain from '@web3icons/core/svgs/networks/background/world.svg.js';
import zora from '@web3icons/core/svgs/networks/background/zora.svg.js';
import oneInch from '@web3icons/core/svgs/tokens/background/1INCH.svg.js';
import aave from '@web3icons/core/svgs/tokens/background/AAVE.svg.js';
import ada from '@web3icons/core/svgs/tokens/background/ADA.svg.js';
import arb from '@web3icons/core/svgs/tokens/background/ARB.svg.js';
import avax from '@web3icons/core/svgs/tokens/background/AVAX.svg.js';
import bch from '@web3icons/core/svgs/tokens/background/BCH.svg.js';
import btc from '@web3icons/core/svgs/tokens/background/BTC.svg.js';
import cake from '@web3icons/core/svgs/tokens/background/CAKE.svg.js';
import comp from '@web3icons/core/svgs/tokens/background/COMP.svg.js';
import crv from '@web3icons/core/svgs/tokens/background/CRV.svg.js';
import dai from '@web3icons/core/svgs/tokens/background/DAI.svg.js';
import doge from '@web3icons/core/svgs/tokens/background/DOGE.svg.js';
import dot from '@web3icons/core/svgs/tokens/background/DOT.svg.js';
import ens from '@web3icons/core/svgs/tokens/background/ENS.svg.js';
import frax from '@web3icons/core/svgs/tokens/background/FRAX.svg.js';
import grt from '@web3icons/core/svgs/tokens/background/GRT.svg.js';
import ldo from '@web3icons/core/svgs/tokens/background/LDO.svg.js';
import link from '@web3icons/core/svgs/tokens/background/LINK.svg.js';
import ltc from '@web3icons/core/svgs/tokens/background/LTC.svg.js';
import mkr from '@web3icons/core/svgs/tokens/background/MKR.svg.js';
import op from '@web3icons/core/svgs/tokens/background/OP.svg.js';
import pepe from '@web3icons/core/svgs/tokens/background/PEPE.svg.js';
import pol from '@web3icons/core/svgs/tokens/background/POL.svg.js';
import pyusd from '@web3icons/core/svgs/tokens/background/PYUSD.svg.js';
import shib from '@web3icons/core/svgs/tokens/background/SHIB.svg.js';
import snx from '@web3icons/core/svgs/tokens/background/SNX.svg.js';
import sol from '@web3icons/core/svgs/tokens/background/SOL.svg.js';
import sushi from '@web3icons/core/svgs/tokens/background/SUSHI.svg.js';
import trx from '@web3icons/core/svgs/tokens/background/TRX.svg.js';
import uni from '@web3icons/core/svgs/tokens/background/UNI.svg.js';
import usdc from '@web3icons/core/svgs/tokens/background/USDC.svg.js';
import usdt from '@web3icons/core/svgs/tokens/background/USDT.svg.js';
import wbtc from '@web3icons/core/svgs/tokens/background/WBTC.svg.js';
import xlm from '@web3icons/core/svgs/tokens/background/XLM.svg.js';
import xrp from '@web3icons/core/svgs/tokens/background/XRP.svg.js';
import yfi from '@web3icons/core/svgs/tokens/background/YFI.svg.js';
import bnbMark from '@web3icons/core/svgs/tokens/mono/BNB.svg.js';
import ethMark from '@web3icons/core/svgs/tokens/mono/ETH.svg.js';

// These two ship on black, which the dark theme swallows.
const onGround = (mark: string, colour: string) =>
  mark
    .replace('viewBox="0 0 24 24"', 'viewBox="-2 -2 28 28"')
    .replace('>', `><path fill="${colour}" d="M-2-2h28v28H-2z"/>`);
const eth = onGround(ethMark, '#627EEA');
const bnb = onGround(bnbMark, '#F3BA2F');

const coins = {
  btc,
  eth,
  bnb,
  trx,
  ltc,
  usdt,
  usdc,
  dai,
  sol,
  xrp,
  doge,
  ada,
  avax,
  dot,
  bch,
  xlm,
  pol,
  shib,
  arb,
  op,
  uni,
  aave,
  link,
  crv,
  comp,
  snx,
  sushi,
  '1inch': oneInch,
  yfi,
  grt,
  ldo,
  cake,
  wbtc,
  mkr,
  ens,
  pepe,
  pyusd,
  frax,
};
const copies = {
  weth: eth,
  'weth-bridged': eth,
  wbnb: bnb,
  wavax: avax,
  usdt0: usdt,
  'usdt-bridged': usdt,
  'usdc-bridged': usdc,
  usdbc: usdc,
  xdai: dai,
  'wbtc-bridged': wbtc,
  btcb: btc,
};
// The icon set's square is too large for a circular mask, which clips its corners.
const base =
  '<svg viewBox="0 0 24 24"><rect width="24" height="24" fill="#00F"/><rect x="7" y="7" width="10" height="10" rx="1" fill="#fff"/></svg>';
const chains = {
  ethereum: eth,
  bitcoin: btc,
  litecoin: ltc,
  tron: trx,
  bsc: bnb,
  opbnb: bnb,
  arbitrum: arb,
  optimism: op,
  avalanche: avax,
  base,
  polygon,
  gnosis,
  linea,
  scroll,
  blast,
  celo,
  sonic,
  cronos,
  unichain,
  worldchain,
  ink,
  soneium,
  zora,
  mode,
  fraxtal,
  bob,
  berachain,
  sei,
  hyperevm,
  kaia,
  taiko,
  apechain,
  flare,
  monad,
  plasma,
  kava,
  fantom,
  rootstock,
  metis,
};

/** SVG text by asset id, never by symbol, which any token can copy. */
export const coinLogos = new Map(Object.entries({ ...coins, ...copies }));
export const chainLogos = new Map(Object.entries(chains));

export const CASH_GROUND = '#0B6FD6';
