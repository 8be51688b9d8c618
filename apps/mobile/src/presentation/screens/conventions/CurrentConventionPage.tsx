import { conventionApi } from '@smart-community/core/conventions/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/Buttons';
import { Page } from '../../components/Page';
import { Loaded, Message } from '../../components/States';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { ConventionReader } from './ConventionReader';
import { ALL_VERSIONS, CONVENTIONS, NONE_YET } from './wording';

export default function CurrentConventionPage(): ReactElement {
  const go = useGo();
  const versions = useList(conventionApi.list);
  const current = versions.data?.[0];
  if (current) {
    return (
      <ConventionReader
        id={current.id}
        actions={
          <IconButton icon="history" label={ALL_VERSIONS} onPress={() => go.navigate('ConventionVersions')} />
        }
      />
    );
  }
  return (
    <Page title={CONVENTIONS} reply={versions}>
      <Loaded reply={versions}>
        {() => (
          <Message
            icon="gavel"
            title={NONE_YET}
            hint={phrase(
              'The rules will appear here once the office publishes them.',
              '物业发布公约后会显示在这里。',
            )}
          />
        )}
      </Loaded>
    </Page>
  );
}
