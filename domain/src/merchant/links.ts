/** `pay` is one order's checkout; `shop` is a store's standing link. */
export interface MerchantLink {
  kind: 'pay' | 'shop';
  id: string;
}

const LINK_PATTERN =
  /^(?:sycee:\/|https?:\/\/[^\s?#]+)\/(pay|shop)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#]\S*)?$/;

export const formatWebLink = (publicUrl: string, { kind, id }: MerchantLink) =>
  `${publicUrl}/${kind}/${id}`;

export const formatAppLink = ({ kind, id }: MerchantLink) => `sycee://${kind}/${id}`;

/** Reads either form. The host is ignored: the app looks `id` up on its own server only. */
export function parseMerchantLink(text: string): MerchantLink | undefined {
  const [, kind, id] = LINK_PATTERN.exec(text.toLowerCase()) ?? [];
  return id && (kind === 'pay' || kind === 'shop') ? { kind, id } : undefined;
}
