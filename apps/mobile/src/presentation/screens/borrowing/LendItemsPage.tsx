import { lendItemApi } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useList } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { stockTag } from './wording';

export default function LendItemsPage(): ReactElement {
  const go = useGo();
  return (
    <ListPage
      title={phrase('Items to borrow', '借用物品')}
      list={useList(lendItemApi.list)}
      renderItem={item => (
        <Row
          icon="inventory-2"
          title={item.name}
          detail={phrase(`${item.total} in all`, `共 ${item.total} 件`)}
          tag={stockTag(item)}
          onPress={() => go.navigate('LendItemEditor', { item })}
        />
      )}
      empty={{
        icon: 'inventory-2',
        title: phrase('No items yet', '暂无物品'),
        hint: phrase(
          'Add what residents can borrow, such as a ladder.',
          '请添加可供住户借用的物品，例如梯子。',
        ),
      }}
      add={{ label: phrase('Add an item', '添加物品'), onPress: () => go.navigate('LendItemEditor', {}) }}
    />
  );
}
