import { numberLabel, type Dialable } from '@smart-community/core/directory/entries';
import { phrase } from '@smart-community/core/phrase';
import { copyText } from '../../../infrastructure/clipboard';
import { openDialler } from '../../../infrastructure/dialler';
import { confirm, showToast } from '../../stores/feedback';

export const copyLabel = phrase('Copy the number', '复制号码');

/** Copies it in the form that a dialler takes when pasted. */
export function copyNumber({ number, extension }: Dialable): Promise<void> {
  return copyText(extension ? `${number},${extension}` : number).then(
    () => showToast(phrase('Number copied', '号码已复制')),
    () => showToast(phrase('Could not copy it', '复制失败'), 'bad'),
  );
}

export async function callNumber(line: Dialable): Promise<void> {
  try {
    await openDialler(line.dial);
  } catch {
    const title = phrase('This device could not make the call', '此设备无法拨打电话');
    if (await confirm({ title, message: numberLabel(line), action: copyLabel })) await copyNumber(line);
  }
}
