import type { PickedFile } from './file-picker';

export function pickSpreadsheet(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: '.xlsx,.csv,.tsv,.txt',
  });
  return new Promise((resolve, reject) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      // A copy, so that what is imported is what was previewed, even if the file is saved again.
      file.arrayBuffer().then(bytes => resolve({ name: file.name, content: new Blob([bytes]) }), reject);
    };
    input.click();
  });
}
