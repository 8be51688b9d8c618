import type { ReplyOf } from '@smart-community/core/api/route';
import { passStatusNames } from '@smart-community/core/passes/status';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { SHORTEST_PLATE_SEARCH, vehicleApi, type VisitingCar } from '@smart-community/core/vehicles/api';
import { plateLabel, readPlate } from '@smart-community/core/vehicles/plate';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '../../components/Inputs';
import { Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded, Message } from '../../components/States';
import { Callout, type TagProps } from '../../components/Tag';
import { useCommunityTime } from '../../hooks/account';
import { useReply } from '../../hooks/replies';
import { useSettled } from '../../hooks/timing';
import { VehicleRow } from './VehicleRow';

function tagOf({ worksNow, status }: VisitingCar): TagProps {
  if (worksNow) return { label: phrase('Valid now', '当前有效'), tone: 'good' };
  if (status === 'active') return { label: phrase('Not yet valid', '尚未生效'), tone: 'caution' };
  return { label: passStatusNames[status], tone: 'bad' };
}

function Matches({ vehicles, passes, hasMore }: ReplyOf<typeof vehicleApi.lookUp>): ReactElement {
  const { moment } = useCommunityTime();
  if (vehicles.length + passes.length === 0) {
    return (
      <Message
        icon="search-off"
        tone="caution"
        title={phrase('No such plate', '未找到该车牌')}
        hint={phrase(
          'It is not a resident’s, and no visitor pass within a day of now names it.',
          '它不是住户车辆，前后一天内也没有对应的访客通行证。',
        )}
      />
    );
  }
  return (
    <>
      {hasMore && (
        <Callout
          words={phrase('There are more. Type more of the plate.', '结果较多，请输入更完整的车牌。')}
        />
      )}
      {vehicles.length > 0 && (
        <Section title={phrase('Residents’ vehicles', '住户车辆')}>
          <RowGroup>
            {vehicles.map(vehicle => (
              <VehicleRow key={vehicle.id} vehicle={vehicle} forStaff />
            ))}
          </RowGroup>
        </Section>
      )}
      {passes.length > 0 && (
        <Section title={phrase('Visitor passes', '访客通行证')}>
          <RowGroup>
            {passes.map(pass => {
              const who = joinPhrases([pass.visitorName, unitLabel(pass.unit)]);
              const when = joinPhrases([moment(pass.validFrom), moment(pass.validTo)], ' – ');
              const tag = tagOf(pass);
              return (
                <Row
                  key={pass.id}
                  icon="person"
                  tone={tag.tone}
                  title={plateLabel(pass.plate)}
                  detail={joinPhrases([who, when], '\n')}
                  tag={tag}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export default function LookUpPage(): ReactElement {
  const [typed, setTyped] = useState('');
  const search = readPlate(useSettled(typed));
  const enabled = search.length >= SHORTEST_PLATE_SEARCH;
  const reply = useReply(vehicleApi.lookUp, { query: { search }, enabled });
  return (
    <Page title={phrase('Plate look-up', '车牌查询')}>
      <SearchBox
        label={phrase('Any part of a plate', '车牌号的任意部分')}
        value={typed}
        onChange={setTyped}
      />
      {enabled ? (
        <Loaded reply={reply}>{found => <Matches {...found} />}</Loaded>
      ) : (
        <Message
          icon="manage-search"
          title={phrase('Whose car is it?', '这是谁的车？')}
          hint={phrase(
            'Type 3 or more characters, such as the last digits.',
            '请输入至少 3 位，例如车牌末几位。',
          )}
        />
      )}
    </Page>
  );
}
