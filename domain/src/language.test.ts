import { resolveLanguage } from './language';

it('prefers the selected language to the device language', () => {
  expect(resolveLanguage('pt', ['en-US'])).toBe('pt');
});

it.each([
  [['pt-BR'], 'pt'],
  [['PT_pt'], 'pt'],
  [['es-419', 'pt-BR'], 'es'],
  [['fr-FR', 'pt-BR', 'en-US'], 'pt'],
  [['ca-ES'], 'en'],
  [['est'], 'en'],
  [[], 'en'],
])('resolves "system" with device tags %j to %s', (deviceTags, expected) => {
  expect(resolveLanguage('system', deviceTags)).toBe(expected);
});
