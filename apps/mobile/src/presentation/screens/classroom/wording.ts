import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { TagProps } from '../../components/Tag';

export const doneTag: TagProps = { label: phrase('Done', '已学完'), tone: 'good' };

export const lengthLabel = (minutes: number): Phrase => phrase(`${minutes} min`, `${minutes} 分钟`);
export const lessonLabel = (ordinal: number): Phrase => phrase(`Lesson ${ordinal}`, `第 ${ordinal} 课`);
export const progressLabel = (done: number, all: number): Phrase =>
  phrase(`${done} of ${all} done`, `已学 ${done}/${all} 课`);
