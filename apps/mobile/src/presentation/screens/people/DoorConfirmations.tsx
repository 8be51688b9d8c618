import { moveOutApi } from '@smart-community/core/people/move-out';
import { phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import { useEffect, type ReactElement } from 'react';
import { refreshReplies } from '../../../data/cache';
import { Section } from '../../components/Layout';
import { Row, RowGroup } from '../../components/Rows';
import { Loaded } from '../../components/States';
import { Callout, type TagProps } from '../../components/Tag';
import { useReply } from '../../hooks/replies';

const confirmedTag: TagProps = { label: phrase('Confirmed', '已确认'), tone: 'good' };
const waitingTag: TagProps = { label: phrase('Not yet', '待确认'), tone: 'caution' };

/** Which doors have learnt that a membership ended. Those yet to learn come first. */
export function DoorConfirmations({ id }: { id: string }): ReactElement {
  const reply = useReply(moveOutApi.confirmations, { params: { id }, stored: false });
  const isWaiting = reply.data?.doors.some(({ confirmed }) => !confirmed);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => void refreshReplies([moveOutApi.confirmations.path]), 2 * SECOND);
    return () => clearInterval(timer);
  }, [isWaiting]);
  return (
    <Loaded reply={reply}>
      {({ doors }) =>
        doors.length > 0 && (
          <Section title={phrase('Doors', '门禁')}>
            {isWaiting ? (
              <Callout
                tone="caution"
                words={phrase(
                  'The app already refuses them. A door marked “Not yet” may still accept their code, Bluetooth or passes until it is back online.',
                  '应用内开门已失效。标为“待确认”的门在恢复联网前，仍可能接受其二维码、蓝牙或访客通行证。',
                )}
              />
            ) : (
              <Callout
                tone="good"
                icon="check-circle"
                words={phrase('Every door has confirmed it.', '所有门禁均已确认。')}
              />
            )}
            <RowGroup>
              {[...doors]
                .sort((one, other) => Number(one.confirmed) - Number(other.confirmed))
                .map(door => (
                  <Row
                    key={door.id}
                    icon="door-front"
                    title={door.name}
                    tag={door.confirmed ? confirmedTag : waitingTag}
                  />
                ))}
            </RowGroup>
          </Section>
        )
      }
    </Loaded>
  );
}
