import { useEffect } from 'react';
import { create } from 'zustand';

export const useEntryFormStatus = create(() => ({ isOpen: false }));

/** Marks the entry form as open for as long as the calling component is mounted. */
export function useMarkEntryFormOpen(): void {
  useEffect(() => {
    useEntryFormStatus.setState({ isOpen: true });
    return () => useEntryFormStatus.setState({ isOpen: false });
  }, []);
}
