import type { shifts as spanish } from '../es/shifts';

export const shifts: typeof spanish = {
  errors: {
    shift_of_other_member: 'That register belongs to another member.',
    shift_already_closed: 'That register is already closed.',
  },
  itemTypes: {
    'shift.create': 'Register opening',
    'shiftClose.create': 'Cash close',
    'cashMovement.create': 'Cash movement',
  },
};
