import { defineWords } from './words';

export const nftWords = defineWords('nfts', {
  title: ['NFTs', 'NFT'],
  emptySelf: ['No NFTs in this wallet yet.', '该钱包还没有 NFT。'],
  emptyCustodial: [
    'No NFTs in custody. Move one here to sell it on OTC or send it to a Sycee ID for free.',
    '托管账户中还没有 NFT。转入后可在场外出售，或免费转给元宝 ID。',
  ],
  noChains: ['No chain with NFTs is offered here.', '当前没有支持 NFT 的链。'],
  hiddenTitle: ['Hidden NFTs', '已隐藏的 NFT'],
  hiddenEmpty: [
    'Collections that you hide, and likely spam, are kept here.',
    '你隐藏的系列和疑似垃圾 NFT 会放在这里。',
  ],
  hiddenWarning: [
    'Anyone can send you an NFT. Do not visit any site that it names.',
    '任何人都能向你发送 NFT，切勿访问其中提到的网站。',
  ],
  spamWarning: [
    'This looks like spam. Do not visit any site that it names.',
    '这可能是垃圾 NFT，请勿访问其中提到的网站。',
  ],
  hide: ['Hide this collection', '隐藏该系列'],
  hideHint: ['It stays yours, under Hidden NFTs.', '仍归你所有，可在“已隐藏的 NFT”中查看。'],
  traits: ['Traits', '属性'],
  chain: ['Chain', '链'],
  contract: ['Contract address', '合约地址'],
  itemId: ['Token ID', '代币 ID'],
  standard: ['Standard', '标准'],
  heldIn: ['Held in', '所在账户'],
  notHeld: ['Not in this wallet', '不在该钱包中'],
  viewContract: ['View contract in explorer', '在区块浏览器中查看合约'],
  refresh: ['Refresh image and details', '刷新图片和信息'],
  metadataPending: ['Getting the image and details…', '正在获取图片和信息…'],
  metadataFailed: [
    'Its image or details could not be loaded. The NFT itself is not affected.',
    '无法加载图片或信息，NFT 本身不受影响。',
  ],
  send: ['Send', '发送'],
  sendTitle: ['Send NFT', '发送 NFT'],
  sendPending: ['Sent, and waiting for the network.', '已发送，正在等待网络确认。'],
  view: ['View', '查看'],
  moveToCustody: ['Move to custody', '转入托管'],
  depositPending_one: [
    '{{count}} NFT is on its way into custody.',
    '{{count}} 个 NFT 正在转入托管账户。',
  ],
  depositPending_other: [
    '{{count}} NFTs are on their way into custody.',
    '{{count}} 个 NFT 正在转入托管账户。',
  ],
  sell: ['Sell on OTC', '在场外出售'],
  withdraw: ['Withdraw', '提取'],
  receive: ['Receive', '接收'],
  receiveTitle: ['Receive an NFT', '接收 NFT'],
  address: ['Address', '地址'],
  receiveTerms: [
    'Send only ERC-721 NFTs on {{chain}}. Other kinds, such as ERC-1155, will not show up.',
    '仅可通过 {{chain}} 转入 ERC-721 NFT，ERC-1155 等其他类型不会显示。',
  ],
  depositTerms: [
    'Send only ERC-721 NFTs on {{chain}}. Other kinds, such as ERC-1155, will be lost.',
    '仅可通过 {{chain}} 转入 ERC-721 NFT，ERC-1155 等其他类型将无法找回。',
  ],
  add: ['Add', '添加'],
  addTitle: ['Add an NFT', '添加 NFT'],
  addHint: [
    'For an NFT that your self-custody wallet owns but does not show. Its page on a marketplace or explorer has both values.',
    '适用于自托管钱包已持有但未显示的 NFT。可在交易市场或区块浏览器的 NFT 页面找到这两项信息。',
  ],
});
