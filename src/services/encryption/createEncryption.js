const REVOKED_KEY_MARKER = 'revoked';

/** Encrypts under the app's one key. Call `loadKey` or `createKey` first. */
export function createEncryption({ cipher, keyStore }) {
  let key = null;

  /** Resolves to `available`, `missing` or `revoked`. Rejects when `keyStore` cannot be read. */
  async function loadKey() {
    const storedKey = await keyStore.readKey();
    if (storedKey === null) return 'missing';
    if (storedKey === REVOKED_KEY_MARKER) return 'revoked';
    key = storedKey;
    return 'available';
  }

  async function createKey() {
    const newKey = await cipher.generateKey();
    await keyStore.writeKey(newKey);
    key = newKey;
  }

  /** Overwrites the key with a marker, so one write destroys it and records that as intended. */
  async function revokeKey() {
    await keyStore.writeKey(REVOKED_KEY_MARKER);
    key = null;
  }

  function getKey() {
    if (key === null) throw new Error('No encryption key is loaded; call loadKey or createKey');
    return key;
  }

  return {
    loadKey,
    createKey,
    revokeKey,
    /** `outputEncoding` is `bytes` or `base64`. */
    encryptBytes: async (bytes, outputEncoding) =>
      cipher.encryptBytes(bytes, getKey(), outputEncoding),
    /** Resolves to null when `data` is truncated, altered or encrypted under another key. */
    decryptBytes: async (data) => cipher.decryptBytes(data, getKey()).catch(() => null),
  };
}
