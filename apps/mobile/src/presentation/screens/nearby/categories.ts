import type { PlaceCategory } from '@smart-community/core/nearby/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/theme';

export const categoryLooks: Record<PlaceCategory, { icon: IconName; tone: Tone }> = {
  pharmacy: { icon: 'local-pharmacy', tone: 'good' },
  market: { icon: 'shopping-basket', tone: 'caution' },
  clinic: { icon: 'medical-services', tone: 'bad' },
  transport: { icon: 'directions-bus', tone: 'brand' },
};

export const placeCategoryNames: Record<PlaceCategory, Phrase> = {
  pharmacy: phrase('Pharmacy', '药店'),
  market: phrase('Market', '市场'),
  clinic: phrase('Clinic', '诊所'),
  transport: phrase('Transport', '交通'),
};
