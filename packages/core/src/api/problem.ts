import { phrase, type Phrase } from '../phrase';

/** A refusal that a person can act on. It travels as `{code, message}` plus any details. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly words: Phrase,
    readonly details: Record<string, unknown> = {},
  ) {
    super(words.en);
  }
}

/** Declares a refusal whose words never vary. */
export function problem(status: number, code: string, en: string, zh: string): () => Problem {
  return () => new Problem(status, code, phrase(en, zh));
}

export const problems = {
  signedOut: problem(401, 'signed_out', 'Please sign in again', '请重新登录'),
  notFound: problem(404, 'not_found', 'That does not exist, or is not yours to see', '内容不存在或无权查看'),
  notMember: problem(403, 'not_member', 'You are not a member of this community', '您不是该小区的成员'),
  awaitingApproval: problem(
    403,
    'awaiting_approval',
    'Your membership is awaiting approval',
    '您的入住申请正在等待审核',
  ),
  notResident: problem(
    403,
    'not_resident',
    'This needs a home in this community',
    '此功能需要在本小区有房屋',
  ),
  notAllowed: problem(403, 'not_allowed', 'Your role does not allow this', '您的角色无权执行此操作'),
  whichCommunity: problem(
    400,
    'which_community',
    'You belong to several communities: name one in X-Community-Id',
    '您属于多个小区，请在 X-Community-Id 中指定',
  ),
  tooFast: (seconds: number): Problem =>
    new Problem(
      429,
      'too_many_requests',
      phrase(`Too many tries. Try again in ${seconds} s`, `操作过于频繁，请 ${seconds} 秒后再试`),
      { retryAfter: seconds },
    ),
  /** A field that is wrong for a reason only the server can see. Forms show it beside that field. */
  invalid: (field: string, words: Phrase): Problem => new Problem(400, 'invalid_input', words, { field }),
};
