import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../files';
import { convertUriToPath } from './fileUri';

/** iOS filters by uniform type identifier and silently drops a MIME type. */
function getPickerType(mimeType: string): string {
  if (Platform.OS === 'android') return mimeType;
  return isKnownType({ kind: 'mimeType', value: mimeType }).UTType ?? mimeType;
}

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    try {
      const [{ uri, name }] = await pick({ mode: 'import', type: mimeTypes.map(getPickerType) });
      // Each copy gets its own directory. The provider's name can be null or an invalid path.
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'document.tmp' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      return { path: convertUriToPath(copy.localUri), fileName: name };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
