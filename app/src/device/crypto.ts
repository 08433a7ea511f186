export interface AesGcmInput {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes, never used twice with one key. */
  nonce: Uint8Array;
  data: Uint8Array;
  associatedData?: Uint8Array;
}

/** The operations that are too slow in JavaScript on a phone. Curve keys are raw, 32 bytes each. */
export interface DeviceCrypto {
  randomBytes(length: number): Uint8Array;
  pbkdf2Sha512(
    password: Uint8Array,
    salt: Uint8Array,
    rounds: number,
    length: number,
  ): Promise<Uint8Array>;
  /** Stretches a PIN into a 32-byte key with a memory-hard function whose cost the device sets. */
  hashPin(pin: string, salt: Uint8Array): Promise<Uint8Array>;
  aesGcm: {
    /** Gives the ciphertext followed by its 16-byte tag. */
    encrypt(input: AesGcmInput): Uint8Array;
    /** Null when the key is wrong or anything was altered. */
    decrypt(input: AesGcmInput): Uint8Array | null;
  };
  x25519: {
    publicKey(privateKey: Uint8Array): Uint8Array;
    /** Throws on a low-order public key. */
    sharedSecret(privateKey: Uint8Array, theirPublicKey: Uint8Array): Uint8Array;
  };
  ed25519: {
    publicKey(privateKey: Uint8Array): Uint8Array;
    sign(message: Uint8Array, privateKey: Uint8Array): Uint8Array;
    verify(signature: Uint8Array, message: Uint8Array, publicKey: Uint8Array): boolean;
  };
}
