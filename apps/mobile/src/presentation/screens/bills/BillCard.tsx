import type { Bill } from '@smart-community/core/bills/api';
import { periodLabel } from '@smart-community/core/bills/period';
import { formatCents } from '@smart-community/core/money';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Cluster, Panel } from '../../components/Layout';
import { Divider } from '../../components/Rows';
import { Callout, Tag } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useCommunityTime } from '../../hooks/account';
import type { Wording } from '../../hooks/appearance';
import { owedByNames, tagOf } from './wording';

function Fact({ label, value }: { label: Wording; value: Wording | null }): ReactElement | null {
  if (!value) return null;
  return (
    <Cluster style={styles.apart}>
      <Words tone="quiet">{label}</Words>
      <Words selectable>{value}</Words>
    </Cluster>
  );
}

export function BillCard({ bill }: { bill: Bill & { debtors: string[] } }): ReactElement {
  const { today, day, moment } = useCommunityTime();
  const debtors = joinPhrases([bill.debtors.join(', '), owedByNames[bill.owedBy]]);
  return (
    <Panel gap="sm">
      <Cluster style={styles.apart}>
        <Words size="lead" weight="medium">
          {bill.item}
        </Words>
        <Tag {...tagOf(bill, today())} />
      </Cluster>
      <Words size="display" weight="bold">
        {formatCents(bill.amountCents)}
      </Words>
      <Divider />
      <Fact label={phrase('Period', '账期')} value={periodLabel(bill.period)} />
      <Fact label={phrase('Unit', '房屋')} value={unitLabel(bill.unit)} />
      <Fact label={phrase('Billed to', '缴费方')} value={debtors.en ? debtors : null} />
      <Fact label={phrase('Due', '缴费截止日')} value={day(bill.dueDate)} />
      <Fact label={phrase('Claim sent', '申报时间')} value={bill.claimedAt && moment(bill.claimedAt)} />
      <Fact label={phrase('Payer’s note', '缴费备注')} value={bill.claimNote} />
      <Fact label={phrase('Confirmed', '确认时间')} value={bill.paidAt && moment(bill.paidAt)} />
      {bill.officeNote !== '' && (
        <Callout
          tone="caution"
          words={phrase(`From the office: ${bill.officeNote}`, `物业说明：${bill.officeNote}`)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });
