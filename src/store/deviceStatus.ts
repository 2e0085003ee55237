import { create } from 'zustand';
import { toCalendarDate } from '@/domain/calendar';

export const useDeviceStatus = create(() => ({
  today: toCalendarDate(new Date()),
  isOnline: true,
}));

export function useToday(): string {
  return useDeviceStatus((status) => status.today);
}

export function useIsOnline(): boolean {
  return useDeviceStatus((status) => status.isOnline);
}

/** Reads the device clock into the store, and returns today's date. */
export function refreshToday(): string {
  const today = toCalendarDate(new Date());
  useDeviceStatus.setState({ today });
  return today;
}
