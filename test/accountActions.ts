import { screen } from '@testing-library/react-native';

import { pressKeys } from './renderApp';

export const PASSWORD = 'marchante123';

export const findMoreTab = () => screen.findByRole('tab', { name: 'Más' });

export async function choosePin(pin) {
  await screen.findByText('Elige un PIN de 4 dígitos');
  await pressKeys(pin);
  await pressKeys(pin);
}
