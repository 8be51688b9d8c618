import { alertApi, ESCALATION_MINUTES } from '@smart-community/core/care/alerts';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/ListPage';
import { useMay } from '../../hooks/account';
import { useList } from '../../hooks/replies';
import { AlertCard } from './AlertCard';

export default function CareAlertsPage(): ReactElement {
  return (
    <ListPage
      title={phrase('Care alerts', '关怀警报')}
      list={useList(alertApi.list)}
      layout="cards"
      renderItem={alert => <AlertCard alert={alert} />}
      empty={{
        icon: 'notifications-none',
        title: phrase('No alerts', '暂无警报'),
        hint: useMay()('care.respond')
          ? phrase(
              `An emergency call comes here when no relative answers it in ${ESCALATION_MINUTES} minutes.`,
              `紧急求助在 ${ESCALATION_MINUTES} 分钟内无家人确认时，会转到这里。`,
            )
          : phrase('Alerts about the people you look after appear here.', '您所守护家人的警报会显示在这里。'),
      }}
    />
  );
}
