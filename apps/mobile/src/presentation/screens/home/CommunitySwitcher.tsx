import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { changeSettings } from '../../../data/settings';
import { ActionButton } from '../../components/Buttons';
import { Row, RowGroup } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/account';
import { useGo } from '../../navigation/types';

export function CommunitySwitcher({ onClose }: { onClose(): void }): ReactElement {
  const go = useGo();
  const { communities, community } = useAccount();
  const thenClose = (act: () => void) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet title={phrase('Your communities', '我的小区')} onClose={onClose}>
      <RowGroup>
        {communities.map(({ id, name, city }) => (
          <Row
            key={id}
            icon="location-city"
            title={name}
            detail={city}
            checked={id === community?.id}
            onPress={thenClose(() => changeSettings({ communityId: id }))}
          />
        ))}
      </RowGroup>
      <ActionButton
        variant="tonal"
        icon="add-home"
        label={phrase('Join another home', '加入其他房屋')}
        onPress={thenClose(() => go.navigate('Join'))}
      />
    </Sheet>
  );
}
