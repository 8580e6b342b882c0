import { normalizeSearchText } from '../../utils/search';

/** Whitespace, ASCII punctuation, general punctuation and the Devanagari danda. */
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027\u0964]+/;
const MESSRS_ABBREVIATION = /\bm\s*\/\s*s\b/gi;

function splitWords(text: string): string[] {
  // A full stop separates words ("Sri.Ram"), whereas the search normalisation removes it.
  return normalizeSearchText(text.replaceAll('.', ' '))
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}

const HONORIFICS_AND_FILLERS = new Set(
  splitWords(`
    messrs sri shri sree shree smt mr mrs thiru the and new
    ஸ்ரீ ஶ்ரீ திரு நியூ श्री मेसर्स न्यू एंड శ్రీ ಶ್ರೀ ശ്രീ শ্রী શ્રી
  `),
);

/** English words are listed in the singular. */
const TRADE_WORDS = new Set(
  splitWords(`
    store general provision trader trading shop shoppe shoppee mart market super supermarket
    hyper hypermarket mini department departmental agency agencies enterprise company co pvt ltd
    son brother bro centre center corner point house depot stall bazaar bazar emporium wholesale
    kirana maligai kadai bhandar grocery groceries fancy medical pharmacy pharma chemist
    bakery baker bake cake sweet snack tea coffee juice cool bar milk dairy parlour booth
    fruit vegetable rice oil food fresh
    ஸ்டோர் ஸ்டோர்ஸ் ஜெனரல் டிரேடர்ஸ் கடை மளிகை அங்காடி சூப்பர் மார்க்கெட் மெடிக்கல்ஸ் பேக்கரி
    स्टोर स्टोर्स जनरल प्रोविजन ट्रेडर्स किराना दुकान भंडार मार्ट मेडिकल
    స్టోర్ స్టోర్స్ జనరల్ ట్రేడర్స్ కిరాణా
    ಸ್ಟೋರ್ ಸ್ಟೋರ್ಸ್ ಜನರಲ್ ಟ್ರೇಡರ್ಸ್ ಅಂಗಡಿ
    സ്റ്റോർ സ്റ്റോഴ്സ് ജനറൽ ട്രേഡേഴ്സ്
    স্টোর স্টোর্স জেনারেল ট্রেডার্স
    સ્ટોર સ્ટોર્સ જનરલ ટ્રેડર્સ
  `),
);

/** The normalised words of a store name, without punctuation and honorifics. */
export function listNameWords(name: string): string[] {
  return splitWords(name.replace(MESSRS_ABBREVIATION, ' ')).filter(
    (word) => !HONORIFICS_AND_FILLERS.has(word),
  );
}

export function removePluralSuffix(word: string): string {
  return word.replace(/s$/, '');
}

export function isTradeWord(word: string): boolean {
  return TRADE_WORDS.has(word) || TRADE_WORDS.has(removePluralSuffix(word));
}
