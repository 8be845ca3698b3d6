export const shifts = {
  errors: {
    shift_of_other_member: 'Esa caja es de otra persona.',
    shift_already_closed: 'Esa caja ya tiene corte.',
  },
  itemTypes: {
    'shift.create': 'Apertura de caja',
    'shiftClose.create': 'Corte de caja',
    'cashMovement.create': 'Movimiento de efectivo',
  },
};
