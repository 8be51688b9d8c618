import { doorApi } from '@smart-community/core/doors/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../components/Icon';
import { Grid, Section } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { onDemand } from '../../components/on-demand';
import { corner, faintShadow, space } from '../../constants/theme';
import { useAccount } from '../../hooks/account';
import { usePalette } from '../../hooks/appearance';
import { useList } from '../../hooks/replies';
import { Slot, useOffered } from '../../navigation/registry';
import { useGo, type Entry } from '../../navigation/types';
import { useDoorsDrawn } from '../../stores/start';
import { ApplicationCard } from './ApplicationCard';
import { HomeHeader } from './HomeHeader';

const JoinPage = onDemand(() => import('../join/JoinPage'));

function ServiceTile({ screen, label, icon, tone }: Entry): ReactElement {
  const go = useGo();
  return (
    <Tappable
      testID="entry"
      label={label}
      onPress={() => go.navigate(screen as never)}
      style={[styles.tile, { backgroundColor: usePalette().card }]}
    >
      <IconBadge name={icon} tone={tone} size={44} />
      <Words size="tiny" center>
        {label}
      </Words>
    </Tappable>
  );
}

export function HomePage(): ReactElement {
  const { memberships, standing } = useAccount();
  const tiles = useOffered(({ homeTiles }) => homeTiles);
  const doors = useList(doorApi.mine, { enabled: standing.status === 'active' });
  const areDoorsDrawn = useDoorsDrawn();
  if (memberships.length === 0) return <JoinPage />;
  const applications = memberships
    .filter(({ status }) => status !== 'active')
    .map(application => <ApplicationCard key={application.id} application={application} />);
  return (
    <Page title={phrase('Home', '首页')} header={<HomeHeader />} reply={doors}>
      {standing.status !== 'active' && applications}
      <Slot name="homeSection" props={{}} />
      {standing.status === 'active' && applications}
      {areDoorsDrawn && tiles.length > 0 && (
        <Section title={phrase('Services', '服务')}>
          <Grid cellWidth={74}>
            {tiles.map(tile => (
              <ServiceTile key={tile.screen} {...tile} />
            ))}
          </Grid>
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    paddingHorizontal: space.xs,
    borderRadius: corner.md,
    boxShadow: faintShadow,
  },
});
