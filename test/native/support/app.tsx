/** Launches the real routes with the shipped services, and operates them as a user does. */
import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { AppProviders } from '@/components/shell/AppProviders';
import { phoneServices } from '@/lib/services/phoneServices';
import { dismissSnackbar } from '@/store/snackbar';

// Longer than a screen transition, the search delay and the block on a second tap.
const SETTLE_DURATION_MS = 500;

function PhoneProviders({ children }: PropsWithChildren) {
  return <AppProviders services={phoneServices}>{children}</AppProviders>;
}

export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(initialUrl = '/') {
  dismissSnackbar();
  renderRouter('./app', { initialUrl, wrapper: PhoneProviders });
  await advanceTime();
}

export async function relaunchApp(initialUrl?: string) {
  screen.unmount();
  await launchApp(initialUrl);
}

export async function pressElement(element: ReturnType<typeof screen.getByText>) {
  await userEvent.press(element);
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

export function openTab(name: string) {
  return pressElement(getTab(name));
}

export async function pressKeypadKeys(keys: string) {
  for (const key of keys) await pressElement(screen.getByLabelText(key));
}

export async function enterText(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function logEntry(buttonName: '+ Earning' | '+ Expense', amountText: string) {
  await pressButton(buttonName);
  await pressKeypadKeys(amountText);
  await pressButton('Save');
}

export function expectNetProfit(expectedText: string) {
  expect(screen.getByTestId('net-profit')).toHaveTextContent(expectedText);
}

export function getTab(name) {
  return screen.getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }).at(-1);
}
