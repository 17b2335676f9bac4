import { foldText } from './text';

describe('foldText', () => {
  it.each(['İstanbul', 'ISTANBUL', 'ıstanbul', 'istanbul', 'I\u0307stanbul'])(
    'folds %s to istanbul',
    text => {
      expect(foldText(text)).toBe('istanbul');
    },
  );

  it('removes the diacritics of every Turkish letter', () => {
    expect(foldText('ÇĞÖŞÜÂ çğöşüâ')).toBe('cgosua cgosua');
  });
});
