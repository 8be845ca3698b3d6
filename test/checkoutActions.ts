import { screen } from '@testing-library/react-native';

import { createCounterStore } from './counterStore';
import { fillField, press, renderApp } from './renderApp';

export function renderCheckout(role = 'owner', store = createCounterStore()) {
  return renderApp({ store, memberId: role === 'owner' ? store.ownerId : store.addMember(role) });
}

export const getChargeButton = (total) => screen.getByRole('button', { name: `Cobrar ${total}` });

export async function enterNewProduct(name, price) {
  await fillField('Nombre', name);
  await fillField('Precio', price);
  await press('Agregar a la venta');
}
