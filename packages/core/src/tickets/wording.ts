import { joinPhrases, phrase, type Phrase } from '../phrase';
import { deskOf, type Desk, type TicketKind, type TicketStatus } from './rules';

export const ticketKindNames: Record<TicketKind, Phrase> = {
  repair: phrase('Repair', '报修'),
  report: phrase('Report', '报事'),
  complaint: phrase('Complaint', '投诉'),
  praise: phrase('Praise', '表扬'),
};

export const ticketStatusNames: Record<TicketStatus, Phrase> = {
  submitted: phrase('Submitted', '已提交'),
  assigned: phrase('Assigned', '已派单'),
  in_progress: phrase('In progress', '处理中'),
  done: phrase('Done', '已完成'),
  closed: phrase('Closed', '已关闭'),
};

const other = phrase('Other', '其他');

/** What the app offers. The API takes any short text, which is then shown as it was written. */
export const categoryNames: Record<Desk, Record<string, Phrase>> = {
  repairs: {
    plumbing: phrase('Plumbing', '水管'),
    electrical: phrase('Electrical', '电路'),
    doors: phrase('Doors and windows', '门窗'),
    heating: phrase('Heating and cooling', '暖通'),
    elevator: phrase('Elevator', '电梯'),
    grounds: phrase('Shared areas', '公共区域'),
    safety: phrase('Safety', '安全隐患'),
    other,
  },
  feedback: {
    service: phrase('Staff and service', '服务态度'),
    noise: phrase('Noise', '噪音'),
    cleaning: phrase('Cleaning', '卫生'),
    parking: phrase('Parking', '停车'),
    security: phrase('Security', '安保'),
    other,
  },
};

/** "Repair · Plumbing". */
export function ticketLabel({ kind, category }: { kind: TicketKind; category: string }): Phrase {
  const known = Object.entries(categoryNames[deskOf(kind)]).find(([key]) => key === category);
  return joinPhrases([ticketKindNames[kind], known?.[1] ?? category]);
}
