beforeAll(() => {
  delete globalThis.crypto;
  delete globalThis.MessageEvent;
  delete Intl.PluralRules;
  require('./polyfills');
});

describe('polyfills', () => {
  it('provide crypto.getRandomValues', () => {
    expect(crypto.getRandomValues(new Uint8Array(32))).not.toEqual(
      new Uint8Array(32),
    );
  });

  it('provide MessageEvent', () => {
    expect(new MessageEvent('message', { data: 'frame' }).data).toBe('frame');
  });

  it('provide Intl.PluralRules', () => {
    expect(new Intl.PluralRules('en').select(1)).toBe('one');
  });
});
