import {
  codeCheckApi,
  judgeCode,
  type CodeCheck,
  type Verdict,
} from '@smart-community/core/doors/code-checks';
import { decodeMyCode } from '@smart-community/core/doors/my-code';
import { SECOND } from '@smart-community/core/time';
import { isRefusal } from '../domain/failure';
import { isSignedBy } from '../infrastructure/signing';
import { call } from './api';
import { findListedKey, keyListSavedAt } from './key-list';
import { serverNow } from './server-clock';

/** Someone is waiting at the gate, so a slow server counts as none. */
const PATIENCE = 2.5 * SECOND;

export interface Finding {
  verdict: Verdict | 'no_list';
  person: CodeCheck['person'];
  /** Set when this phone judged by its own list, which is from this time. */
  listSavedAt?: number;
}

export async function checkCode(text: string): Promise<Finding> {
  const code = decodeMyCode(text);
  if (!code) return { verdict: 'invalid', person: null };
  try {
    return await call(codeCheckApi.check, { body: { code: text }, timeout: PATIENCE });
  } catch (error) {
    if (isRefusal(error)) throw error;
  }
  const listSavedAt = await keyListSavedAt();
  if (listSavedAt === null) return { verdict: 'no_list', person: null };
  const verdict = judgeCode(code, await findListedKey(code.keyId), serverNow(), isSignedBy);
  return { verdict, person: null, listSavedAt };
}
