export const SAMPLE_LOGIN = { email: 'sample@example.com', password: 'semblante-sample' };
