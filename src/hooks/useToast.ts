import { createContext } from 'react';
import type { Tone } from '../config/theme';
import { useProvided } from './useProvided';

export type ShowToast = (message: string, tone?: Tone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const useToast = (): ShowToast => useProvided(ToastContext);
