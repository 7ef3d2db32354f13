import { createContext } from 'react';
import type { Formats } from '../config/formats';
import { useProvided } from './useProvided';

export const FormatContext = createContext<Formats | null>(null);

/** Dates and numbers in the chosen language. */
export const useFormat = (): Formats => useProvided(FormatContext);
