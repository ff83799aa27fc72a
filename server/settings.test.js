import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';

test('with nothing set, the backend listens on loopback and trusts no proxy', () => {
  const { host, port, trustProxy, publicUrl, smtpUrl } = readSettings({ HOST: '', PORT: '' });
  assert.deepEqual(
    [host, port, trustProxy, publicUrl, smtpUrl],
    ['127.0.0.1', 8080, false, null, null],
  );
});

test('an https address implies a proxy on this machine, unless another is named', () => {
  const PUBLIC_URL = 'https://jobs.example.com/';
  assert.equal(readSettings({ PUBLIC_URL }).publicUrl, 'https://jobs.example.com');
  assert.equal(readSettings({ PUBLIC_URL }).trustProxy, 'loopback');
  assert.equal(readSettings({ PUBLIC_URL, TRUST_PROXY: '10.0.0.0/8' }).trustProxy, '10.0.0.0/8');
  assert.equal(readSettings({ PUBLIC_URL: 'http://192.168.1.4:8080' }).trustProxy, false);
});

test('a bad setting is named, and its value, which may hold a password, is not', () => {
  for (const [name, value] of [
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'jobs.example.org'],
    ['PUBLIC_URL', 'https://example.com/jobs'],
    ['SMTP_URL', 'user:secret@mail.example.com'],
    ['MAP_TILES_URL', 'my-tiles'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'loud'],
  ]) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(`${name} must be`) && !message.includes(value),
    );
  }
});
