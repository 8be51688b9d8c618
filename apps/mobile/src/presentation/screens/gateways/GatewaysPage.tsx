import { gatewayApi, type Gateway, type GatewayPairing } from '@smart-community/core/gateways/api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { Row } from '../../components/Rows';
import { useCommunityTime } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { GatewaySheet, NewGatewaySheet, PairingSheet } from './GatewaySheets';
import { builtInName, presenceTag } from './presence';

export default function GatewaysPage(): ReactElement {
  const gateways = useList(gatewayApi.list, { all: true });
  const { moment } = useCommunityTime();
  const [open, setOpen] = useState<{ isNew?: true; gateway?: Gateway; pairing?: GatewayPairing }>({});
  const sheet = { onClose: () => setOpen({}), onPairing: (pairing: GatewayPairing) => setOpen({ pairing }) };
  return (
    <>
      <ListPage
        title={phrase('Gateways', '网关')}
        list={gateways}
        renderItem={gateway => (
          <Row
            icon="router"
            title={gateway.simulated ? builtInName : gateway.name}
            detail={
              gateway.lastSeenAt &&
              joinPhrases([phrase('Last seen: ', '最近在线：'), moment(gateway.lastSeenAt)], '')
            }
            tag={
              gateway.paired
                ? presenceTag(gateway.online)
                : { label: phrase('Not paired', '未配对'), tone: 'caution' }
            }
            onPress={gateway.simulated ? undefined : () => setOpen({ gateway })}
          />
        )}
        empty={{
          icon: 'router',
          title: phrase('No gateways yet', '暂无网关'),
          hint: phrase(
            'A gateway is a small computer on the estate’s network that drives its doors.',
            '网关是小区网络中用于控制门禁的小型电脑。',
          ),
        }}
        add={{ label: phrase('Add a gateway', '添加网关'), onPress: () => setOpen({ isNew: true }) }}
      />
      {open.isNew && <NewGatewaySheet {...sheet} />}
      {open.gateway && <GatewaySheet gateway={open.gateway} {...sheet} />}
      {open.pairing && (
        <PairingSheet
          pairing={open.pairing}
          isOnline={gateways.data?.some(({ id, online }) => id === open.pairing?.id && online) ?? false}
          onClose={sheet.onClose}
        />
      )}
    </>
  );
}
