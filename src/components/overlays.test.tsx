import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, TextInput } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '@/i18n';
import { THEMES } from '@/theme/themes';

import { ConfirmationDialog } from './organisms/ConfirmationDialog';
import { Sheet } from './organisms/Sheet';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
let backListeners;

function TestApp({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <NavigationContainer ref={navigationRef}>
        <PaperProvider theme={THEMES.light.paper}>
          <Stack.Navigator>
            <Stack.Screen name="First">{() => children}</Stack.Screen>
            <Stack.Screen name="Second">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </PaperProvider>
      </NavigationContainer>
    </I18nextProvider>
  );
}

const createSheet = (onClose = jest.fn()) => (
  <Sheet title="Cliente" onClose={onClose}>
    <TextInput />
  </Sheet>
);
const createDialog = (onAnswer = jest.fn()) => (
  <ConfirmationDialog title="¿Salir?" message="" confirmLabel="Salir" onAnswer={onAnswer} />
);

async function renderOverlay(element) {
  render(element, { wrapper: TestApp });
  await act(async () => undefined);
}

/** As on Android, the newest listener that returns true takes the press. */
const pressBackButton = () => act(() => void backListeners.findLast((listener) => listener()));

function showKeyboardOverField(fieldTop) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onMeasure) => onMeasure(0, fieldTop, 300, 48),
  });
  const [, handleKeyboardShow] = KeyboardEvents.addListener.mock.lastCall;
  handleKeyboardShow({ height: 300 });
}

beforeEach(() => {
  jest.clearAllMocks();
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => undefined);
  KeyboardController.isVisible.mockReturnValue(false);
});

test('the back button calls the current onClose of a sheet', async () => {
  const onClose = jest.fn();
  await renderOverlay(createSheet());
  screen.rerender(createSheet(onClose));
  pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the back button cancels a dialog over a sheet that has rendered again', async () => {
  const onAnswer = jest.fn();
  const createOverlays = () => (
    <>
      {createSheet()}
      {createDialog(onAnswer)}
    </>
  );
  await renderOverlay(createOverlays());
  screen.rerender(createOverlays());
  pressBackButton();

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a sheet is hidden while another screen covers its own', async () => {
  await renderOverlay(createSheet());
  act(() => navigationRef.navigate('Second'));

  expect(screen.getByText('Cliente', { includeHiddenElements: true })).not.toBeVisible();
});

test('the back button leaves the covering screen and keeps the sheet', async () => {
  await renderOverlay(createSheet());
  act(() => navigationRef.navigate('Second'));
  pressBackButton();

  expect(screen.getByText('Cliente')).toBeVisible();
});

test.each([
  ['sheet', createSheet],
  ['dialog', createDialog],
])('a %s closes the soft keyboard when it opens', async (_name, createOverlay) => {
  KeyboardController.isVisible.mockReturnValue(true);
  await renderOverlay(createOverlay());

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

test('a sheet leaves the focus in a field that shows no soft keyboard', async () => {
  await renderOverlay(createSheet());

  expect(Keyboard.dismiss).not.toHaveBeenCalled();
});

test('a sheet scrolls to a focused field that is under the keyboard', async () => {
  await renderOverlay(createSheet());
  showKeyboardOverField(2000);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
});

test('a sheet does not scroll for a focused field that is above the keyboard', async () => {
  await renderOverlay(createSheet());
  showKeyboardOverField(60);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
