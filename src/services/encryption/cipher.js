import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const NONCE_BASE64_LENGTH = 16;
const TAG_BYTE_LENGTH = 16;

// On Android, `fromParts` accepts base64 and `fromCombined` does not.
function parseSealedData(data) {
  if (typeof data !== 'string') return AESSealedData.fromCombined(data);
  const nonce = data.slice(0, NONCE_BASE64_LENGTH);
  return AESSealedData.fromParts(nonce, data.slice(NONCE_BASE64_LENGTH), TAG_BYTE_LENGTH);
}

function importKey(key) {
  return AESEncryptionKey.import(key, 'base64');
}

/** AES-256-GCM. A key is base64. Sealed data is nonce, ciphertext and tag, as bytes or base64. */
export const cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },
  async encryptBytes(bytes, key, outputEncoding) {
    const sealedData = await aesEncryptAsync(bytes, await importKey(key));
    return sealedData.combined(outputEncoding);
  },
  async decryptBytes(data, key) {
    const sealedData = parseSealedData(data);
    const bytes = await aesDecryptAsync(sealedData, await importKey(key));
    // Android returns a buffer of `Cipher.getOutputSize` bytes, which is only an upper bound.
    return bytes.subarray(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
  },
};
