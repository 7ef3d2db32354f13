import { useState } from 'react';
import { usePreference } from '../usePreference';

export interface PreparationSheetState {
  isOpen: boolean;
  openSheet(): void;
  closeSheet(): void;
}

/** The sheet starts open until the user has closed it once on this device. */
export function usePreparationSheet(): PreparationSheetState {
  const [wasSeen, setWasSeen] = usePreference('preparationSeen');
  const [isOpen, setIsOpen] = useState(!wasSeen);
  return {
    isOpen,
    openSheet: () => setIsOpen(true),
    closeSheet() {
      setIsOpen(false);
      if (!wasSeen) void setWasSeen(true);
    },
  };
}
