import type { Language } from '../language';

export const WATERMARK_TEXT: Record<Language, string> = {
  en: 'Illustrative simulation',
  es: 'Simulación ilustrativa',
  pt: 'Simulação ilustrativa',
};
