import { useState } from 'react';
import type { PatientView } from '../../types/patient';
import { useDebounced } from '../useDebounced';
import { TYPING_PAUSE_MS, usePatientSuggestions } from '../usePatientSuggestions';

interface PatientSearch {
  text: string;
  /** The list's filter: `text`, debounced until it is submitted. */
  query: string;
  suggestions: PatientView[];
  setText(text: string): void;
  /** Clears `suggestions` and applies `text` to `query` immediately. */
  submitSearch(): void;
}

export function usePatientSearch(): PatientSearch {
  const [{ text, isSubmitted }, setSearch] = useState({ text: '', isSubmitted: true });
  const debouncedText = useDebounced(text, TYPING_PAUSE_MS);
  return {
    text,
    query: (isSubmitted ? text : debouncedText).trim(),
    suggestions: usePatientSuggestions(isSubmitted ? '' : text),
    setText: nextText => setSearch({ text: nextText, isSubmitted: nextText === '' }),
    submitSearch: () => setSearch({ text, isSubmitted: true }),
  };
}
