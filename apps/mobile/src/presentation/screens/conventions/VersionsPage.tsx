import { conventionApi } from '@smart-community/core/conventions/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useCommunityTime, useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { ACKNOWLEDGED, ALL_VERSIONS, NONE_YET, versionName } from './wording';

export default function VersionsPage(): ReactElement {
  const go = useGo();
  const { moment } = useCommunityTime();
  const mayEdit = useMay()(conventionApi.publish.access);
  const versions = useList(conventionApi.list);
  return (
    <ListPage
      title={ALL_VERSIONS}
      list={versions}
      renderItem={({ id, version, publishedAt, acknowledgedAt }) => (
        <Row
          icon="gavel"
          tone="neutral"
          title={versionName(version)}
          detail={joinPhrases([moment(publishedAt), acknowledgedAt && ACKNOWLEDGED])}
          tag={id === versions.data?.[0]?.id && { label: phrase('In force', '现行'), tone: 'good' }}
          onPress={() => go.push('Convention', { id })}
        />
      )}
      empty={{
        icon: 'gavel',
        title: NONE_YET,
        hint: mayEdit
          ? phrase('Write the first version with the + button.', '点击 + 发布第一版公约。')
          : undefined,
      }}
      add={
        mayEdit && {
          label: phrase('Write a new version', '编写新版本'),
          onPress: () => go.navigate('ConventionEditor'),
        }
      }
    />
  );
}
