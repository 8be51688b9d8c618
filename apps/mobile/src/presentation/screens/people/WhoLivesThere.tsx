import { listingApi } from '@smart-community/core/joining/api';
import { membershipApi } from '@smart-community/core/people/memberships';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Section } from '../../components/Layout';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { ListingRow } from '../joining/ListingRow';
import { MemberRow } from './MemberRow';

/** What a clerk weighs a claim against: the home's members, and those listed who could still join. */
export function WhoLivesThere({ unitId }: { unitId: string }): ReactElement {
  const go = useGo();
  const members = useList(membershipApi.list, { query: { unitId }, stored: false });
  const listed = useList(listingApi.list, { query: { unitId }, stored: false }).data ?? [];
  return (
    <>
      <Section title={phrase('Already in this home', '该房屋的现有成员')}>
        <Loaded reply={members}>
          {household => (
            <RowGroup>
              {household.map(member => (
                <MemberRow
                  key={member.id}
                  member={member}
                  onPress={() => go.navigate('Member', { id: member.id })}
                />
              ))}
              {household.length === 0 && <Row icon="door-front" title={phrase('Nobody', '暂无')} />}
            </RowGroup>
          )}
        </Loaded>
      </Section>
      {listed.length > 0 && (
        <Section title={phrase('Listed for this home, and yet to join', '名单内尚未加入的住户')}>
          <RowGroup>
            {listed.map(listing => (
              <ListingRow key={listing.id} listing={listing} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
