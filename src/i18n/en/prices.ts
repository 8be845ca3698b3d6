import type { prices as spanish } from '../es/prices';

export const prices: typeof spanish = {
  belowCost: {
    loss: 'You lose {{amount}} on each sale',
    count_one: '{{count}} product falls below its cost.',
    count_other: '{{count}} products fall below their cost.',
  },
};
