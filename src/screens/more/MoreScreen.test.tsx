import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { openTab, renderApp } from '@test/renderApp';

test('shows the name of the store', async () => {
  await renderApp({ store: new MemoryStore({ name: 'Frutería Lupita' }) });
  await openTab('Más');

  expect(screen.getByText('Frutería Lupita')).toBeOnTheScreen();
});
