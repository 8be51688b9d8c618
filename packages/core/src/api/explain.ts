import type { z } from 'zod';
import { phrase, type Phrase } from '../phrase';

type Issue = z.core.$ZodIssue;

const required = phrase('This is required', '此项必填');

function explainBound(side: Phrase, bound: number | bigint, origin: string): Phrase {
  if (origin === 'string') return phrase(`${side.en} ${bound} characters`, `${side.zh} ${bound} 个字符`);
  if (origin === 'array') return phrase(`${side.en} ${bound} items`, `${side.zh} ${bound} 项`);
  return phrase(`${side.en} ${bound}`, `${side.zh} ${bound}`);
}

/** Says in plain words what is wrong with one field. Forms and the server share it. */
export function explainIssue(issue: Issue): Phrase {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.words as Phrase | undefined) ?? phrase(issue.message, '内容无效');
    case 'too_small':
      if (issue.minimum === 1 && (issue.origin === 'string' || issue.origin === 'array')) return required;
      return explainBound(
        issue.inclusive ? phrase('At least', '至少') : phrase('Must be more than', '须大于'),
        issue.minimum,
        issue.origin,
      );
    case 'too_big':
      return explainBound(
        issue.inclusive ? phrase('At most', '最多') : phrase('Must be less than', '须小于'),
        issue.maximum,
        issue.origin,
      );
    case 'invalid_type':
      if (/received (undefined|null)$/.test(issue.message)) return required;
      if (issue.expected === 'int') return phrase('Must be a whole number', '须为整数');
      return phrase(`Must be of type ${issue.expected}`, `类型须为 ${issue.expected}`);
    case 'invalid_value':
      return phrase(`Choose one of: ${issue.values.join(', ')}`, `请选择：${issue.values.join('、')}`);
    case 'invalid_format':
      if (issue.format === 'datetime') {
        return phrase('Must be a time such as 2027-01-31T08:00:00Z', '时间格式应如 2027-01-31T08:00:00Z');
      }
      if (issue.format === 'date')
        return phrase('Must be a date such as 2027-01-31', '日期格式应如 2027-01-31');
      return phrase(`Not a valid ${issue.format}`, `格式无效（${issue.format}）`);
    default:
      return phrase(issue.message, '内容无效');
  }
}
