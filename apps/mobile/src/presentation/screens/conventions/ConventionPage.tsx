import { conventionApi } from '@smart-community/core/conventions/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { IconButton } from '../../components/Buttons';
import { useMay } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useGo, type Screens } from '../../navigation/types';
import { ConventionReader } from './ConventionReader';

const WITHDRAW = phrase('Withdraw this version', '撤回此版本');

export default function ConventionPage({ id }: Screens['Convention']): ReactElement {
  const go = useGo();
  const mayEdit = useMay()(conventionApi.withdraw.access);
  const withdraw = useAction(() => call(conventionApi.withdraw, { params: { id } }), {
    ask: {
      title: phrase('Withdraw this version?', '撤回此版本？'),
      message: phrase(
        'Nobody will see it. The newest version left is then in force.',
        '撤回后无人可见，以剩余的最新版本为准。',
      ),
      action: WITHDRAW,
      isDestructive: true,
    },
    onDone: () => go.goBack(),
  });
  return (
    <ConventionReader
      id={id}
      actions={mayEdit && <IconButton icon="delete-outline" label={WITHDRAW} onPress={withdraw.run} />}
    />
  );
}
