import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { Desk } from '@smart-community/core/tickets/rules';
import type { MessageProps } from '../../components/States';

interface DeskWords {
  title: Phrase;
  board: Phrase;
  add: Phrase;
  empty: MessageProps;
  location: Phrase;
  readers: Phrase;
}

export const deskWords: Record<Desk, DeskWords> = {
  repairs: {
    title: phrase('Repairs & Reports', '报修报事'),
    board: phrase('Dispatch board', '维修派单'),
    add: phrase('New repair or report', '我要报修报事'),
    empty: {
      icon: 'build',
      title: phrase('Nothing reported yet', '暂无报修记录'),
      hint: phrase(
        'Tell the office what is broken, and follow the work here.',
        '告诉物业哪里出了问题，并在这里查看进度。',
      ),
    },
    location: phrase('Such as the kitchen, or the lobby', '例如厨房、一楼大堂'),
    readers: phrase('Managers, repairers and guards can read this.', '物业经理、维修人员和保安可以看到。'),
  },
  feedback: {
    title: phrase('Complaints & Praise', '投诉表扬'),
    board: phrase('Complaints desk', '投诉表扬处理'),
    add: phrase('Write to the office', '我要投诉或表扬'),
    empty: {
      icon: 'thumbs-up-down',
      title: phrase('Nothing sent yet', '暂无记录'),
      hint: phrase(
        'Tell the office what went wrong or well. Their reply appears here.',
        '向物业反映问题或提出表扬，回复会显示在这里。',
      ),
    },
    location: phrase('Such as the north gate', '例如北门'),
    readers: phrase(
      'Only managers, and whoever they assign it to, can read this.',
      '仅物业经理及其指派的处理人可以看到。',
    ),
  },
};
