import { alertApi } from '@smart-community/core/care/alerts';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { Section } from '../../components/Layout';
import { useReply } from '../../hooks/replies';
import { useGo } from '../../navigation/types';
import { AlertCard } from './AlertCard';

const SHOWN = 3;

/** Alerts that nobody has acknowledged, calls for help first. */
export default function OpenAlerts(): ReactElement | null {
  const go = useGo();
  const open = useReply(alertApi.list, { query: { open: 'true' } }).data?.items ?? [];
  if (open.length === 0) return null;
  const calls = open.filter(({ type }) => type === 'sos');
  return (
    <Section
      title={phrase(`Open alerts (${open.length})`, `待处理警报（${open.length}）`)}
      action={{ label: phrase('All alerts', '全部警报'), onPress: () => go.navigate('CareAlerts') }}
    >
      {[...calls, ...open.filter(alert => !calls.includes(alert))].slice(0, SHOWN).map(alert => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
    </Section>
  );
}
