import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../authorization';

const ITEM_OPTIONS = { service: 'com.ovoo.recorder.session' };

export const tokenStorage: TokenStorage = {
  async readItem() {
    const credentials = await Keychain.getGenericPassword(ITEM_OPTIONS);
    return credentials ? credentials.password : null;
  },
  async writeItem(value) {
    // Both options let a token refresh read and write the item while the phone is locked.
    const result = await Keychain.setGenericPassword('session', value, {
      ...ITEM_OPTIONS,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keystore did not store the item ${ITEM_OPTIONS.service}`);
  },
  async deleteItem() {
    await Keychain.resetGenericPassword(ITEM_OPTIONS);
  },
};
