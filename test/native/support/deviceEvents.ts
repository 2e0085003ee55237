/** Emits the events that the operating system sends to the app. */
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { advanceTime } from './app';

async function emitDeviceEvent(name: string, payload?: unknown) {
  act(() => DeviceEventEmitter.emit(name, payload));
  await advanceTime();
}

// React Native's mock of AppState discards its listeners.
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(`appState:${type}`, listener),
  );

export function returnToForeground() {
  return act(async () => DeviceEventEmitter.emit('appState:change', 'active'));
}

export function setConnected(isConnected: boolean | null) {
  return emitDeviceEvent('netInfo.networkStatusDidChange', { isConnected });
}

export function pressHardwareBack() {
  return emitDeviceEvent('hardwareBackPress');
}

export function showKeyboard(height: number) {
  return emitDeviceEvent(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { height, screenY: Dimensions.get('window').height - height },
  });
}

export function hideKeyboard() {
  return emitDeviceEvent(Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide');
}
