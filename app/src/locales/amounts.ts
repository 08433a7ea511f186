import { defineWords } from './words';

export const amountWords = defineWords('amounts', {
  flip: ['Switch direction', '切换方向'],
});
