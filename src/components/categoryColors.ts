import type { ColorName } from '../design';
import type { CategoryId } from '../types';

export const CATEGORY_COLORS: Record<CategoryId, ColorName> = {
  work: 'accent',
  school: 'school',
  friends: 'playful',
  borrowing: 'borrowing',
  dating: 'dating',
  breakup: 'sensitive',
};
