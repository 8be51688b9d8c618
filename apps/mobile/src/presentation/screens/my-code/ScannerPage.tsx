import { phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { useEffect, type ReactElement } from 'react';
import { checkCode, type Finding } from '../../../data/check-code';
import { renewKeyList } from '../../../data/key-list';
import { FindingCard } from './FindingCard';
import { Scanner } from './Scanner';

const mayEnter = ({ verdict }: Finding): boolean => verdict === 'may_enter';

export default function ScannerPage(): ReactElement {
  useEffect(() => void renewKeyList(MINUTE).catch(() => {}), []);
  return (
    <Scanner title={phrase('Scan a code', '扫码核验')} check={checkCode} isGood={mayEnter}>
      {finding => <FindingCard {...finding} />}
    </Scanner>
  );
}
