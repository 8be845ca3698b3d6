import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, ScrollView, Text, TextInput } from 'react-native';
import {
  KeyboardController,
  KeyboardEvents,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { TranslationProvider } from '@/i18n/useTranslation';
import { THEMES } from '@/theme/themes';

import { FloatingButton } from './molecules/FloatingButton';
import { ConfirmationDialog } from './organisms/ConfirmationDialog';
import { Sheet } from './organisms/Sheet';
import { Toast } from './organisms/Toast';
import { OverlayHost } from './templates/OverlayHost';
import { Screen } from './templates/Screen';
import { useToastOffset } from './toastOffset';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
let backListeners;

function TestApp({ children }) {
  return (
    <TranslationProvider>
      <NavigationContainer ref={navigationRef}>
        <PaperProvider theme={THEMES.light.paper}>
          <OverlayHost>
            <Stack.Navigator>
              <Stack.Screen name="First">{() => children}</Stack.Screen>
              <Stack.Screen name="Second">{() => <Text>Segunda</Text>}</Stack.Screen>
            </Stack.Navigator>
          </OverlayHost>
          <Toast message="Guardado" onDismiss={jest.fn()} />
        </PaperProvider>
      </NavigationContainer>
    </TranslationProvider>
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

/** As on Android, the newest listener that returns true consumes the press. */
const pressBackButton = () => act(() => void backListeners.findLast((listener) => listener()));

function showKeyboardOverField(fieldTop) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onMeasure) => onMeasure(0, fieldTop, 300, 48),
  });
  const [, handleKeyboardShow] = KeyboardEvents.addListener.mock.lastCall;
  handleKeyboardShow({ height: 300 });
}

const setKeyboardState = (state) => useKeyboardState.mockImplementation((select) => select(state));

beforeEach(() => {
  jest.clearAllMocks();
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => undefined);
  KeyboardController.isVisible.mockReturnValue(false);
  setKeyboardState({ isVisible: false, height: 0 });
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

describe('screen readers', () => {
  const createScreen = (overlay) => (
    <>
      <Text>Cobrar</Text>
      {overlay}
    </>
  );

  test.each([
    ['sheet', createSheet],
    ['dialog', createDialog],
  ])('cannot reach the screen under a %s', async (_name, createOverlay) => {
    await renderOverlay(createScreen(createOverlay()));

    expect(screen.queryByText('Cobrar')).toBeNull();
  });

  test('reach the screen again after its sheet closes', async () => {
    await renderOverlay(createScreen(createSheet()));
    screen.rerender(createScreen(null));

    expect(screen.getByText('Cobrar')).toBeOnTheScreen();
  });

  test('reach only the dialog when it covers a sheet', async () => {
    await renderOverlay(
      <>
        {createSheet()}
        {createDialog()}
      </>,
    );

    expect(screen.getAllByRole('heading')).toHaveLength(1);
    expect(screen.getByRole('heading')).toHaveTextContent('¿Salir?');
  });

  test("reach a screen that opens over a sheet's screen", async () => {
    await renderOverlay(createSheet());
    act(() => navigationRef.navigate('Second'));

    expect(screen.getByText('Segunda')).toBeOnTheScreen();
  });

  test('reach a toast while a sheet is open', async () => {
    await renderOverlay(createSheet());

    expect(screen.getByText('Guardado')).toBeOnTheScreen();
  });
});

describe('the toast', () => {
  const getToastOffset = () => renderHook(useToastOffset).result.current;
  const reportHeight = (text, height) =>
    fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { height } } });

  async function renderScreenWithFooter() {
    await renderOverlay(<Screen footer={<Text>Cobrar</Text>}>{null}</Screen>);
    reportHeight('Cobrar', 81);
  }

  test('rests on the pinned action', async () => {
    await renderScreenWithFooter();

    expect(getToastOffset()).toBe(81);
  });

  test('rests on a footer that is taller than usual', async () => {
    await renderScreenWithFooter();

    fireEvent(screen.getByTestId('footer-toast-clearance'), 'layout', {
      nativeEvent: { layout: { height: 140 } },
    });

    expect(getToastOffset()).toBe(140);
  });

  test('rises with the pinned action over the keyboard', async () => {
    setKeyboardState({ isVisible: true, height: 300 });
    await renderScreenWithFooter();

    expect(getToastOffset()).toBe(381);
  });

  test('ignores the pinned action of a covered screen', async () => {
    await renderScreenWithFooter();
    act(() => navigationRef.navigate('Second'));

    expect(getToastOffset()).toBe(0);
  });

  test('rests on a floating button', async () => {
    await renderOverlay(<FloatingButton label="Producto" onPress={jest.fn()} />);

    expect(getToastOffset()).toBe(72);
  });

  test('rests on a short sheet', async () => {
    await renderOverlay(createSheet());
    reportHeight('Cliente', 200);

    expect(getToastOffset()).toBe(232);
  });

  test('rests on the main action of a sheet that fills the window', async () => {
    await renderOverlay(createSheet());
    reportHeight('Cliente', 2000);

    expect(getToastOffset()).toBe(72);
  });
});
