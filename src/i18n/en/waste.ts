export const waste = {
  types: {
    residual: 'Residual waste',
    organic: 'Organic bin',
    paper: 'Paper bin',
    packaging: 'Yellow bin',
    glass: 'Glass',
    garden: 'Garden waste',
    bulky: 'Bulky waste',
    hazardous: 'Hazardous waste',
    christmas_tree: 'Christmas trees',
    other: 'Other collection',
  },
  village: {
    question: 'Where do you live?',
    effect:
      'You get the waste dates of your village, and News leaves out what only concerns the other villages. You can change this at any time.',
    none: 'No particular village',
    notCached: 'The list of villages will load once you are connected.',
  },
};
