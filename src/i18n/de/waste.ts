import type { waste as english } from '../en/waste';

export const waste: typeof english = {
  types: {
    residual: 'Restmüll',
    organic: 'Biotonne',
    paper: 'Papiertonne',
    packaging: 'Gelbe Tonne',
    glass: 'Altglas',
    garden: 'Grüngut',
    bulky: 'Sperrmüll',
    hazardous: 'Problemmüll',
    christmas_tree: 'Christbäume',
    other: 'Sonstige Abfuhr',
  },
  village: {
    question: 'Wo wohnen Sie?',
    effect:
      'Sie erhalten die Abfuhrtermine Ihres Ortsteils, und in den Nachrichten entfällt, was nur die anderen Ortsteile betrifft. Sie können das jederzeit ändern.',
    none: 'Kein bestimmter Ortsteil',
    notCached: 'Die Ortsteile werden geladen, sobald Sie verbunden sind.',
  },
};
