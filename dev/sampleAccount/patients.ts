import type { PatientChanges } from '@semblante/domain';

/** Fictional records. */
export const SAMPLE_PATIENTS: PatientChanges[] = [
  {
    name: 'Ana Paula de Souza',
    birthDate: '1985-03-07',
    sex: 'female',
    phone: '(11) 5550-0101',
    notes: 'Asks about the nasolabial folds. Prefers a very subtle change.',
  },
  { name: 'Ângela Sant’Anna', birthDate: '1971-11-23', sex: 'female' },
  { name: 'Beatriz Nakamura', birthDate: '1992-06-14', sex: 'female' },
  { name: 'Carlos Eduardo Lima', birthDate: '1979-01-30', sex: 'male', imageConsentAt: null },
  { name: 'Helena D’Ávila', birthDate: '1966-09-02', sex: 'female' },
  { name: 'Iñaki Muñoz-Peña', birthDate: '1988-12-19', sex: 'male' },
  { name: 'Maria da Conceição Alves', birthDate: '1958-05-11', sex: 'female' },
  { name: 'Mariana Figueiredo', birthDate: '1995-08-27', sex: 'female' },
  { name: 'Zélia Barbosa' },
];
