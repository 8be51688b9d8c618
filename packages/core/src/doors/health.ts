import { phrase, type Phrase } from '../phrase';

export const doorAlarms = ['offline', 'held_open', 'forced'] as const;
export type DoorAlarm = (typeof doorAlarms)[number];

export const doorAlarmNames: Record<DoorAlarm, Phrase> = {
  offline: phrase('Offline', '离线'),
  held_open: phrase('Held open', '长时间未关'),
  forced: phrase('Forced open', '被强行打开'),
};

export const doorContacts = ['open', 'closed'] as const;
export type DoorContact = (typeof doorContacts)[number];

export const doorContactNames: Record<DoorContact, Phrase> = {
  open: phrase('The door is open', '门已打开'),
  closed: phrase('The door is closed', '门已关闭'),
};
