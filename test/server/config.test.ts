import { parseConfig } from '@/server/config';

const REQUIRED_SETTINGS = { DATABASE_URL: 'postgresql:///chalkbid', MEDIA_DIR: '/srv/media' };

test('empty and absent settings take safe defaults', () => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, PORT: '', SMTP_URL: ' ' })).toMatchObject({
    port: 3000,
    smtp: null,
    allowedOrigins: [],
    trustedProxies: [],
  });
});

test('origins are normalized to the form that browsers send', () => {
  const ALLOWED_ORIGINS = 'https://App.example.com/, http://localhost:8081';
  expect(parseConfig({ ...REQUIRED_SETTINGS, ALLOWED_ORIGINS }).allowedOrigins).toEqual([
    'https://app.example.com',
    'http://localhost:8081',
  ]);
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@host/name', 'DATABASE_URL must be a URL'],
  ['PORT', 'http', 'PORT must be an integer from 0 to 65535'],
  ['PORT', '70000', 'PORT must be an integer from 0 to 65535'],
  ['SMTP_URL', 'mail.example.com', 'SMTP_URL must be a URL'],
  ['SMTP_URL', 'smtp://mail.example.com', 'MAIL_FROM is required'],
  ['MAIL_FROM', 'Chalkbid', 'MAIL_FROM must contain an e-mail address'],
  ['SMTP_CA_FILE', 'missing.pem', 'SMTP_CA_FILE must name an existing file'],
  ['ALLOWED_ORIGINS', '*', 'ALLOWED_ORIGINS must list origins'],
  ['TRUSTED_PROXIES', 'true', 'TRUSTED_PROXIES must list IP addresses'],
  ['MAX_MEDIA_BYTES_PER_ACCOUNT', '5GB', 'MAX_MEDIA_BYTES_PER_ACCOUNT must be an integer'],
])('%s=%s is rejected by name', (name, value, message) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(message);
});
