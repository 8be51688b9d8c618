import { phrase, type Phrase } from '../phrase';
import type { Category } from './entries';

/** National numbers that staff are offered. No community gets them unasked. */
export const starterSet: { label: Phrase; number: string; category: Category; emergency: boolean }[] = [
  { label: phrase('Police', '报警'), number: '110', category: 'emergency', emergency: true },
  { label: phrase('Fire', '火警'), number: '119', category: 'emergency', emergency: true },
  { label: phrase('Ambulance', '急救'), number: '120', category: 'emergency', emergency: true },
  { label: phrase('Traffic accidents', '交通事故'), number: '122', category: 'other', emergency: false },
  { label: phrase('City hotline', '政务服务热线'), number: '12345', category: 'other', emergency: false },
  { label: phrase('Power company', '供电服务'), number: '95598', category: 'utilities', emergency: false },
];
