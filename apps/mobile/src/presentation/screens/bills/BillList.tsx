import type { Bill } from '@smart-community/core/bills/api';
import { periodLabel } from '@smart-community/core/bills/period';
import { formatCents } from '@smart-community/core/money';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase, type Phrase } from '@smart-community/core/phrase';
import type { ComponentProps, ReactElement } from 'react';
import { Stack } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Row, RowGroup } from '../../components/Rows';
import { Words } from '../../components/Words';
import { space } from '../../constants/theme';
import { useCommunityTime } from '../../hooks/account';
import { owedByNames, tagOf } from './wording';

type BillListProps = Omit<ComponentProps<typeof ListPage<Bill>>, 'renderItem'> & {
  showsUnit: boolean;
  onOpen(bill: Bill): void;
};

/** Bills under the headings of their periods. */
export function BillList({ showsUnit, onOpen, ...page }: BillListProps): ReactElement {
  const { today, day } = useCommunityTime();
  const opensPeriod = new Set(
    page.list.data?.filter((bill, index, all) => bill.period !== all[index - 1]?.period),
  );
  function detailOf({ unit, owedBy, status, dueDate }: Bill): Phrase | null {
    const due = status === 'unpaid' && phrase(`Due: ${day(dueDate).en}`, `${day(dueDate).zh}截止`);
    const detail = joinPhrases([showsUnit && unitLabel(unit), owedByNames[owedBy], due]);
    return detail.en ? detail : null;
  }
  return (
    <ListPage
      {...page}
      layout="cards"
      renderItem={bill => (
        <Stack>
          {opensPeriod.has(bill) && (
            <Words role="heading" weight="medium" style={{ marginTop: space.sm }}>
              {periodLabel(bill.period)}
            </Words>
          )}
          <RowGroup>
            <Row
              title={`${bill.item} · ${formatCents(bill.amountCents)}`}
              detail={detailOf(bill)}
              tag={tagOf(bill, today())}
              onPress={() => onOpen(bill)}
            />
          </RowGroup>
        </Stack>
      )}
    />
  );
}
