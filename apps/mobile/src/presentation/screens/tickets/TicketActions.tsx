import { titleNames } from '@smart-community/core/people/permissions';
import { phrase } from '@smart-community/core/phrase';
import { ticketApi, type Ticket } from '@smart-community/core/tickets/api';
import type { TicketAction } from '@smart-community/core/tickets/rules';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { Stack } from '../../components/Layout';
import { Row, RowGroup } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Loaded } from '../../components/States';
import { useAction } from '../../hooks/action';
import { useList } from '../../hooks/replies';

function WorkerSheet({
  onChoose,
  onClose,
}: {
  onChoose(userId: string): void;
  onClose(): void;
}): ReactElement {
  const workers = useList(ticketApi.workers, { all: true });
  return (
    <Sheet title={phrase('Who takes this?', '派给谁？')} onClose={onClose}>
      <Loaded reply={workers}>
        {items => (
          <RowGroup>
            {items.map(({ id, name, title }) => (
              <Row
                key={id}
                icon="engineering"
                title={name}
                detail={titleNames[title]}
                onPress={() => onChoose(id)}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Sheet>
  );
}

interface WorkButtonsProps {
  ticket: Ticket;
  allows(action: TicketAction): boolean;
}

export function WorkButtons({ ticket: { id, status }, allows }: WorkButtonsProps): ReactElement | null {
  const params = { id };
  const [isChoosing, setChoosing] = useState(false);
  const assign = useAction((assigneeId: string) => call(ticketApi.assign, { params, body: { assigneeId } }));
  const start = useAction(() => call(ticketApi.start, { params }));
  const finish = useAction(() => call(ticketApi.finish, { params }));
  if (!allows('assign') && !allows('finish')) return null;
  const isNew = status === 'submitted';
  const again = status === 'done' ? phrase('Open it again', '退回重新处理') : phrase('Reassign', '改派');
  return (
    <Stack>
      {allows('assign') && (
        <ActionButton
          variant={isNew ? 'primary' : 'outline'}
          icon="person-add"
          label={isNew ? phrase('Assign', '派单') : again}
          busy={assign.isBusy}
          onPress={() => setChoosing(true)}
        />
      )}
      {allows('start') && (
        <ActionButton
          variant="tonal"
          icon="play-arrow"
          label={phrase('Start work', '开始处理')}
          busy={start.isBusy}
          onPress={start.run}
        />
      )}
      {allows('finish') && (
        <ActionButton
          variant={status === 'in_progress' ? 'primary' : 'tonal'}
          icon="check"
          label={phrase('Mark as done', '标记为已完成')}
          busy={finish.isBusy}
          onPress={finish.run}
        />
      )}
      {isChoosing && (
        <WorkerSheet
          onClose={() => setChoosing(false)}
          onChoose={userId => {
            setChoosing(false);
            void assign.run(userId);
          }}
        />
      )}
    </Stack>
  );
}

const endings = {
  withdraw: {
    title: phrase('Withdraw this request?', '撤回该工单？'),
    action: phrase('Withdraw the request', '撤回工单'),
  },
  close: {
    title: phrase('Close it without doing the work?', '不处理，直接关闭？'),
    action: phrase('Close the request', '关闭工单'),
  },
};

export function EndButton({ id, action }: { id: string; action: keyof typeof endings }): ReactElement {
  const message = phrase('Nobody can reply to it afterwards.', '之后将无法再回复。');
  const end = useAction(() => call(ticketApi[action], { params: { id } }), {
    ask: { ...endings[action], message, isDestructive: true },
  });
  return <ActionButton variant="danger" label={endings[action].action} busy={end.isBusy} onPress={end.run} />;
}
