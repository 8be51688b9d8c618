import { phrase } from '@smart-community/core/phrase';
import type { Desk } from '@smart-community/core/tickets/rules';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Repairs: undefined;
    Complaints: undefined;
    NewTicket: { desk: Desk };
    Ticket: { id: string };
    RepairBoard: undefined;
    ComplaintBoard: undefined;
  }
}

export const tickets: AppFeature = {
  screens: {
    Repairs: onDemand(async () => ({ default: (await import('./TicketsPage')).RepairsPage })),
    Complaints: onDemand(async () => ({ default: (await import('./TicketsPage')).ComplaintsPage })),
    NewTicket: onDemand(() => import('./NewTicketPage')),
    Ticket: onDemand(() => import('./TicketPage')),
    RepairBoard: onDemand(async () => ({ default: (await import('./BoardPage')).RepairBoardPage })),
    ComplaintBoard: onDemand(async () => ({ default: (await import('./BoardPage')).ComplaintBoardPage })),
  },
  homeTiles: [
    {
      screen: 'Repairs',
      label: phrase('Repairs', '报修报事'),
      icon: 'build',
      tone: 'caution',
      access: 'resident',
      order: 11,
    },
    {
      screen: 'Complaints',
      label: phrase('Complaints & Praise', '投诉表扬'),
      icon: 'thumbs-up-down',
      access: 'resident',
      order: 31,
    },
  ],
  manageRows: [
    {
      screen: 'RepairBoard',
      label: phrase('Dispatch board', '维修派单'),
      icon: 'build',
      access: 'tickets.work',
      order: 20,
      group: 'services',
    },
    {
      screen: 'ComplaintBoard',
      label: phrase('Complaints desk', '投诉表扬处理'),
      icon: 'thumbs-up-down',
      access: 'tickets.work',
      order: 21,
      group: 'services',
    },
  ],
  slots: {
    background: { order: 30, access: 'member', Component: onDemand(() => import('./TicketWatcher')) },
  },
};
