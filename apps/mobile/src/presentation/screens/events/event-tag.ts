import type { CommunityEvent, EventState } from '@smart-community/core/events/api';
import { phrase } from '@smart-community/core/phrase';
import type { TagProps } from '../../components/Tag';

export const full = phrase('Full', '已满');

export function eventTag({ capacity, taken }: CommunityEvent, state: EventState): TagProps | null {
  switch (state) {
    case 'started':
      return null;
    case 'going':
      return { label: phrase('Signed up', '已报名'), tone: 'good' };
    case 'full':
      return { label: full, tone: 'caution' };
    case 'open':
      return { label: phrase(`${capacity - taken} left`, `余 ${capacity - taken} 位`), tone: 'brand' };
  }
}
