import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

export interface PickedFile {
  name: string;
  content: Blob;
}

/** Null means that the person changed their mind. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    // No filter by type: chat apps save spreadsheets under all sorts of them.
    const [{ uri, name }] = await pick();
    // A cloud provider's URI may be readable only for a moment.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') throw new Error(copy.copyError);
    return { name: name ?? '', content: await (await fetch(copy.localUri)).blob() };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
