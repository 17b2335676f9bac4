// No misspelling of a listed word may be a common word: "deport" is absent because of "depot".
const KEYWORDS = `
  arrested detained detention custody police warrant deported deportation payment hearing deadline eviction
  threatened threatening violent violence assaulted tomorrow tuesday wednesday thursday saturday february within
  gozaltina tutuklandi tutuklu tutuklama odeme tebligat
  durusma durusmam mahkeme mahkemem siddet tehdit dovuyor yarin pazartesi carsamba persembe
`.match(/\w+/g);

// prettier-ignore
const INFORMAL_SPELLINGS = {
  '2moro': 'tomorrow', '2morrow': 'tomorrow', tomoz: 'tomorrow', '2day': 'today', tonite: 'tonight',
  prision: 'prison', deprot: 'deport', custudy: 'custody', kil: 'kill', thu: 'thursday', thur: 'thursday', tue: 'tuesday',
  wendsday: 'wednesday', wk: 'week', wks: 'weeks', nxt: 'next', yrn: 'yarin',
  pzt: 'pazartesi', cmt: 'cumartesi', icersinde: 'icerisinde', icerde: 'iceride', tehtit: 'tehdit', teblikat: 'tebligat', bi: 'bir',
};

/** Returns `word` with each inner letter omitted, doubled, or swapped with the next. */
function listMisspellings(word) {
  return Array.from(word.slice(1, -1)).flatMap((letter, index) => {
    const prefix = word.slice(0, index + 1);
    const suffix = word.slice(index + 2);
    return [
      prefix + suffix,
      prefix + letter + letter + suffix,
      prefix + suffix[0] + letter + suffix.slice(1),
    ];
  });
}

const CORRECTIONS = new Map([
  ...KEYWORDS.flatMap(keyword =>
    listMisspellings(keyword).map(misspelling => [misspelling, keyword]),
  ),
  ...Object.entries(INFORMAL_SPELLINGS),
]);

/** Corrects the words that the urgency rules depend on, and keeps word positions. */
export function correctKeywords(normalizedText) {
  return normalizedText.replace(/\w+/g, word => CORRECTIONS.get(word) ?? word);
}
