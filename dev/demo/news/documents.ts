import type { PdfContent } from '../renderPdf';

export const diversionNotice: PdfContent = {
  title: 'Diversion and bus stops',
  introduction: 'These arrangements apply for as long as Mill Bridge is closed to vehicles.',
  rows: [
    ['Cars', 'Follow the yellow signs via Meadow Lane. Allow five minutes more.'],
    ['Bus 12', 'Stops at the primary school instead of High Street.'],
    ['Walking, cycling', 'The footway on the north side stays open. Please push your bicycle.'],
    ['Waste collection', 'Unchanged.'],
    ['Questions', 'Building office, 0555 0130'],
  ],
};

export const marketProgramme: PdfContent = {
  title: 'Stall plan and programme',
  introduction: 'Food is on the north side of Market Square, crafts are beside the church.',
  rows: [
    ['10:00', 'The mayor opens the market'],
    ['11:00', 'Bread baking for children, at the Bakery Sun stall'],
    ['12:00', 'Ammerbrook brass band'],
    ['14:00', 'Guided climb of the bell tower'],
    ['15:30', 'Raffle in aid of the youth fire brigade'],
  ],
};

export const councilAgenda: PdfContent = {
  title: 'Council agenda',
  introduction: 'The meeting is public. It begins at 19:00 in the council chamber.',
  rows: [
    ['Item 1', 'Questions from residents (30 minutes)'],
    ['Item 2', 'Budget: second reading'],
    ['Item 3', 'Solar panels for the sports hall: award of the contract'],
    ['Item 4', 'A speed limit of 30 km/h on School Lane'],
    ['Item 5', 'Any other business'],
  ],
};

export const budgetSummary: PdfContent = {
  title: 'The budget at a glance',
  introduction: 'The draft provides for spending of 6.4 million euros, without new loans.',
  rows: [
    ['€2,100,000', 'Kindergarten and primary school'],
    ['€1,450,000', 'Roads, bridges and street lighting'],
    ['€1,200,000', 'Administration'],
    ['€950,000', 'Water and sewage'],
    ['€700,000', 'Fire brigade, sport and culture'],
  ],
};

export const busTimetable: PdfContent = {
  title: 'Bus 12 evening timetable',
  introduction: 'The additional buses run from Monday to Saturday, except on public holidays.',
  rows: [
    ['19:10 and 21:10', 'Railway station'],
    ['19:28 and 21:28', 'Ashgrove, Ash Road'],
    ['19:34 and 21:34', 'Ammerbrook, High Street'],
    ['19:39 and 21:39', 'Millfield, Mill Lane'],
    ['19:47 and 21:47', 'Upper Linden, chapel'],
  ],
};

export const sortingGuide: PdfContent = {
  title: 'Which bin is it',
  introduction: 'Please put your bins out by 06:00 on the day of collection, with the lid closed.',
  rows: [
    ['Brown bin', 'Peelings, leftovers, coffee grounds, cut flowers. No plastic bags.'],
    ['Blue bin', 'Newspapers, letters and flattened cardboard'],
    ['Yellow bin', 'Empty packaging made of plastic or metal, drink cartons'],
    ['Grey bin', 'Nappies, cold ash, broken crockery'],
    ['Recycling yard', 'Batteries, paint, lamps and anything with a plug'],
  ],
};
