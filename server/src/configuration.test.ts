import { describe, expect, it } from 'vitest';
import { readConfiguration, readSettings } from './configuration';

describe('readConfiguration', () => {
  it('names every missing or invalid variable without its value', () => {
    expect(() =>
      readConfiguration({ DATABASE_URL: 'secret', MEDIA_DIRECTORY: '/media', MAIL_FROM: '' }),
    ).toThrow(
      /^Missing or invalid settings: DATABASE_URL, SMTP_URL, MAIL_FROM, ASSISTANT_BASE_URL, ASSISTANT_MODEL, ASSISTANT_API_KEY$/,
    );
  });
});

describe('readSettings', () => {
  it('uses the default for an empty variable', () => {
    expect(readSettings({ PORT: '' }).PORT).toBe(4000);
  });
});
