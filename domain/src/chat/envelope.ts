import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, utf8 } from '@scure/base';
import type { Envelope, SealedType } from '../api/chat-messages';
import { type Identity, subkey } from '../keys/identity';
import { type Content, contentSchema } from './content';
import {
  type ChatCrypto,
  decryptBytes,
  encryptBytes,
  label,
  NONCE_BYTES,
  orNull,
  type ReadingCrypto,
} from './primitives';

const SIGNATURE_BYTES = 64;

/** What a message and its attachment are bound to. */
export interface Binding {
  conversationId: string;
  epoch: number;
  senderId: string;
  id: string;
}

type Part = SealedType | 'attachment' | 'key';
type Signed = Binding & { senderKey: string };

const labelOf = (part: Part, { conversationId, epoch, senderId, id }: Binding) =>
  label(`message/${part}`, conversationId, epoch, senderId, id);

/** Each message has a key of its own, so one can be shown to an operator without the others. */
export const messageKeyOf = (epochKey: Uint8Array, binding: Binding) =>
  subkey(epochKey, labelOf('key', binding));

// A GCM ciphertext can be crafted to open under two keys, so the signature names the key too.
const signedBytes = (name: string, key: Uint8Array, box: Uint8Array) =>
  concatBytes(utf8ToBytes(name), sha256(key), box);

function seal(
  crypto: ChatCrypto,
  sender: Identity,
  key: Uint8Array,
  name: string,
  data: Uint8Array,
) {
  const box = encryptBytes(crypto, key, data, name);
  const signature = crypto.ed25519.sign(signedBytes(name, key, box), sender.signingPrivateKey);
  return { box, signature };
}

function open(
  crypto: ReadingCrypto,
  key: Uint8Array,
  part: Part,
  message: Signed,
  { box, signature }: { box: Uint8Array; signature: Uint8Array },
) {
  const name = labelOf(part, message);
  const senderKey = hexToBytes(message.senderKey);
  const genuine = crypto.ed25519.verify(signature, signedBytes(name, key, box), senderKey);
  return genuine ? decryptBytes(crypto, key, box, name) : null;
}

export function sealMessage(
  crypto: ChatCrypto,
  sender: Identity,
  messageKey: Uint8Array,
  binding: Binding,
  content: Content,
): Envelope {
  const data = utf8ToBytes(JSON.stringify(content));
  const { box, signature } = seal(crypto, sender, messageKey, labelOf(content.type, binding), data);
  return {
    id: binding.id,
    conversationId: binding.conversationId,
    epoch: binding.epoch,
    senderKey: sender.signingPublicKey,
    nonce: base64.encode(box.subarray(0, NONCE_BYTES)),
    ciphertext: base64.encode(box.subarray(NONCE_BYTES)),
    signature: base64.encode(signature),
  };
}

/** Null unless the message is exactly what the holder of `senderKey` sealed for this place. */
export const openMessage = (
  crypto: ReadingCrypto,
  messageKey: Uint8Array,
  message: Envelope & Binding & { type: SealedType },
): Content | null =>
  orNull(() => {
    const data = open(crypto, messageKey, message.type, message, {
      box: concatBytes(base64.decode(message.nonce), base64.decode(message.ciphertext)),
      signature: base64.decode(message.signature),
    });
    const content = data && contentSchema.parse(JSON.parse(utf8.encode(data)));
    return content?.type === message.type ? content : null;
  });

export function sealAttachment(
  crypto: ChatCrypto,
  sender: Identity,
  messageKey: Uint8Array,
  binding: Binding,
  file: Uint8Array,
): Uint8Array {
  const { box, signature } = seal(crypto, sender, messageKey, labelOf('attachment', binding), file);
  return concatBytes(signature, box);
}

export const openAttachment = (
  crypto: ReadingCrypto,
  messageKey: Uint8Array,
  message: Signed,
  sealed: Uint8Array,
): Uint8Array | null =>
  orNull(() =>
    open(crypto, messageKey, 'attachment', message, {
      signature: sealed.subarray(0, SIGNATURE_BYTES),
      box: sealed.subarray(SIGNATURE_BYTES),
    }),
  );
