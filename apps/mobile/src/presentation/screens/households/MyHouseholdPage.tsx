import { roleName } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/Rows';
import { Message } from '../../components/States';
import { useAccount } from '../../hooks/account';
import { useGo } from '../../navigation/types';
import HouseholdPage from './HouseholdPage';

/** Straight to the household, unless there are several homes to choose from. */
export default function MyHouseholdPage(): ReactElement {
  const go = useGo();
  const { homes } = useAccount();
  if (homes.length === 1) return <HouseholdPage unitId={homes[0]!.unitId!} />;
  return (
    <Page title={phrase('Household', '家庭成员')}>
      {homes.length === 0 && (
        <Message icon="home" title={phrase('You have no home here', '您在本小区没有房屋')} />
      )}
      <RowGroup>
        {homes.map(home => (
          <Row
            key={home.id}
            icon="home"
            title={unitLabel(home.unit!)}
            detail={roleName(home)}
            onPress={() => go.navigate('Household', { unitId: home.unitId! })}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
