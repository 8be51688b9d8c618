import { problems } from '@smart-community/core/api/problem';
import { may } from '@smart-community/core/people/permissions';
import { phrase } from '@smart-community/core/phrase';
import type { Caller } from '../platform/caller';

export interface RichText {
  /** As typed. */
  source: string;
  /** Sanitised HTML. */
  body: string;
}

/** Turns what staff typed into what is stored, or refuses it beside the `body` field. */
export async function renderRichText(source: string): Promise<RichText> {
  // Loaded late, since most server processes never publish anything.
  const { toSafeHtml } = await import('./safe-html');
  const body = toSafeHtml(source);
  if (body.replace(/<[^>]*>/g, '').trim() !== '') return { source, body };
  throw problems.invalid(
    'body',
    phrase('Write some text. Images and scripts are left out', '请输入文字，图片和脚本不会显示'),
  );
}

export function isEditor({ title }: Caller): boolean {
  return may(title, 'content.manage');
}

/** The source can hold what the sanitiser removed, so only editors get it. */
export function presentRichText(
  caller: Caller,
  { source, body }: RichText,
): { source: string | null; body: string } {
  return { body, source: isEditor(caller) ? source : null };
}
