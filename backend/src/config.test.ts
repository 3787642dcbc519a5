import { expect, it } from 'vitest';

import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/phrasefinch',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'sign-in@example.com',
};

it('listens on loopback and trusts no proxy by default', () => {
  const { HOST, PORT, TRUST_PROXY } = parseConfig(REQUIRED_VARIABLES);
  expect([HOST, PORT, TRUST_PROXY]).toEqual(['127.0.0.1', 4000, undefined]);
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(4000);
});

it('splits TRUST_PROXY at commas', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: 'loopback, 10.0.0.0/8' });
  expect(config.TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8']);
});

it('names every missing variable at once', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL[^]*SMTP_URL[^]*MAIL_FROM/);
});

it.each([
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
  ['SMTP_URL', 'localhost:25'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

it('does not repeat an invalid URL, which may hold a password', () => {
  const environment = { ...REQUIRED_VARIABLES, DATABASE_URL: 'mysql://user:secret@localhost/db' };
  expect(() => parseConfig(environment)).toThrow(/^(?![^]*secret)[^]*DATABASE_URL/);
});
