import { en } from './en';
import nativeEnglish from './native/en.json';
import nativeTurkish from './native/tr.json';
import { tr } from './tr';

function flattenTranslations(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenTranslations(child, [...path, key]),
      );
}

function listPlaceholders(text) {
  // A singular form may spell its count out.
  const placeholders = text.match(/{{(?!count}})[^}]+}}/g) ?? [];
  return [...new Set(placeholders)].sort();
}

const english = new Map(flattenTranslations({ ...en, native: nativeEnglish }));
const turkish = new Map(flattenTranslations({ ...tr, native: nativeTurkish }));

describe('translations', () => {
  it('have the same keys in both languages', () => {
    expect([...turkish.keys()].sort()).toEqual([...english.keys()].sort());
  });

  it('have the same placeholders in both languages', () => {
    const differingKeys = [...english.keys()].filter(
      key =>
        String(listPlaceholders(english.get(key))) !==
        String(listPlaceholders(turkish.get(key))),
    );

    expect(differingKeys).toEqual([]);
  });

  it('define each API error code in one namespace only', () => {
    const codes = Object.values(en).flatMap(namespace =>
      Object.keys(namespace.apiErrors ?? {}),
    );

    expect(
      codes.filter((code, index) => codes.indexOf(code) !== index),
    ).toEqual([]);
  });
});
