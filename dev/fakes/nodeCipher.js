import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** The phone's cipher and format over synchronous node:crypto, so it settles under fake timers. */
export const nodeCipher = {
  generateKey: async () => randomBytes(KEY_LENGTH).toString('base64'),
  async encryptBytes(bytes, key, outputEncoding) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
    const data = Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
    return outputEncoding === 'base64' ? data.toString('base64') : new Uint8Array(data);
  },
  async decryptBytes(data, key) {
    const buffer = Buffer.from(data, 'base64');
    const nonce = buffer.subarray(0, NONCE_LENGTH);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce, {
      authTagLength: TAG_LENGTH,
    });
    decipher.setAuthTag(buffer.subarray(-TAG_LENGTH));
    const ciphertext = buffer.subarray(NONCE_LENGTH, -TAG_LENGTH);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
