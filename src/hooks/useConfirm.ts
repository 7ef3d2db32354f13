import { createContext } from 'react';
import { useProvided } from './useProvided';

export interface Question {
  title: string;
  message: string;
  /** A second, quieter paragraph. */
  note?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Ask with no sheet open: iOS shows one modal at a time. */
export const useConfirm = (): Confirm => useProvided(ConfirmContext);
