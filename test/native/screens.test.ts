import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, KeyboardAvoidingView, StyleSheet } from 'react-native';
import {
  getTab,
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressKeypadKeys,
} from './support/app';
import { hideKeyboard, showKeyboard } from './support/deviceEvents';
import { splashScreenModule } from './support/nativeModules';
import { seedGuest } from './support/records';

const KEYBOARD_HEIGHT = 300;
const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

/** Returns the padding between `element` and one edge of the window. No layout runs in Jest. */
function sumAncestorPadding(
  element: ReturnType<typeof screen.getByText>,
  property: 'paddingTop' | 'paddingBottom',
) {
  let padding = 0;
  for (let ancestor = element.parent; ancestor !== null; ancestor = ancestor.parent) {
    const isHostView = typeof ancestor.type === 'string';
    if (isHostView) padding += StyleSheet.flatten(ancestor.props.style)?.[property] ?? 0;
  }
  return padding;
}

function reportSafeAreaInsets() {
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: { insets: INSETS },
  });
}

describe('with three years of records', () => {
  beforeEach(() => seedGuest(200));

  test.each([
    ['Dashboard', 'Latest entries'],
    ['Entries', 'June 2026'],
    ['Products', 'Jar candle'],
    ['Analytics', 'Best month'],
    ['Goals', 'History'],
  ])('the %s tab shows "%s"', async (tabName, expectedText) => {
    await launchApp();
    await openTab(tabName);

    expect(getTab(tabName)).toBeSelected();
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each([
    ['/businesses', 'Candles'],
    ['/businesses/new', 'New business'],
    ['/product/new', 'New product'],
    ['/export', 'Net profit'],
    ['/tax', 'Self-employment tax'],
    ['/settings', '1 business and 200 entries, only on this phone'],
    ['/unknown-link', 'We can’t find that page'],
  ])('%s shows "%s"', async (url, expectedText) => {
    await launchApp(url);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a product opens with its materials', async () => {
    await launchApp('/products');
    await pressButton(/Jar candle/);

    expect(screen.getByText('Soy wax')).toBeVisible();
  });

  test('a material opens in a sheet with its pack cost', async () => {
    await launchApp('/products');
    await pressButton('Materials');
    await pressButton(/Soy wax/);

    expect(screen.getByDisplayValue('29.99')).toBeVisible();
  });

  test('a business opens for editing with its name', async () => {
    await launchApp('/businesses');
    await pressButton('Edit Candles');

    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Candles');
  });
});

test('the first screen hides the splash screen', async () => {
  await launchApp();

  expect(splashScreenModule.hide).toHaveBeenCalled();
});

test('the tabs stay inside the safe area', async () => {
  await seedGuest();
  await launchApp();
  reportSafeAreaInsets();

  expect(sumAncestorPadding(screen.getByLabelText('Settings'), 'paddingTop')).toBe(INSETS.top);
  expect(sumAncestorPadding(getTab('Goals'), 'paddingBottom')).toBe(INSETS.bottom);
});

describe('the entry form', () => {
  const getSaveOffset = () =>
    sumAncestorPadding(screen.getByRole('button', { name: 'Save' }), 'paddingBottom');

  beforeEach(async () => {
    await seedGuest();
    await launchApp('/entry');
    reportSafeAreaInsets();
    fireEvent(screen.UNSAFE_getByType(KeyboardAvoidingView).children[0], 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, ...Dimensions.get('window') } },
      persist: jest.fn(),
    });
    await advanceTime();
  });

  test('stays inside the safe area', () => {
    expect(sumAncestorPadding(screen.getByLabelText('Close'), 'paddingTop')).toBe(INSETS.top);
    expect(getSaveOffset()).toBeGreaterThan(INSETS.bottom);
  });

  test('does not open the system keyboard for the amount', () => {
    expect(screen.getByLabelText('Amount')).toHaveProp('showSoftInputOnFocus', false);
  });

  test('hides its keypad while the system keyboard is open', async () => {
    await showKeyboard(KEYBOARD_HEIGHT);

    expect(screen.queryByLabelText('7')).toBeNull();
  });

  test('keeps Save the same distance above the system keyboard as above the safe area', async () => {
    const gap = getSaveOffset() - INSETS.bottom;
    await showKeyboard(KEYBOARD_HEIGHT);

    expect(getSaveOffset()).toBe(KEYBOARD_HEIGHT + gap);
  });

  test('takes keypad input again once the system keyboard closes', async () => {
    await showKeyboard(KEYBOARD_HEIGHT);
    await hideKeyboard();
    await pressKeypadKeys('7');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
  });
});
