import { findWeekday, formatDay, getTime } from '../calendar';
import type { DemoNews } from './DemoNews';

/** The news of the last three months, newest first. */
export const archivedNews: DemoNews[] = [
  {
    title: 'Bakery Sun turns one hundred',
    paragraphs: [
      'Four generations have baked in the same oven on School Lane. The mayor brought flowers; the family answered with 600 free pretzels.',
      'Photographs from the early years hang in the town hall foyer for the next four weeks. If you recognise a face, please leave us a note.',
    ],
    pictures: ['bakery'],
    publishAt: getTime(-8, '12:10'),
  },
  {
    title: 'Register now for a kindergarten place',
    paragraphs: [
      `Applications for the next intake close on ${formatDay(findWeekday('Friday', 20))}. The order in which they arrive does not matter.`,
      'Please have ready:',
      "- your child's birth certificate\n- the vaccination record\n- the hours of care that you need",
      'Apply at https://ammerbrook.example.org/kindergarten, or call 0555 0120 and we will fill in the form together.',
    ],
    publishAt: getTime(-10, '09:00'),
  },
  {
    title: 'The path round Mill Pond is open again',
    paragraphs: [
      'All 900 metres are now firm enough for wheelchairs and prams, and there is a bench by the reeds.',
      'Please keep dogs on a lead along the north bank, where the water birds rest.',
    ],
    pictures: ['lake-bench', 'hiking'],
    villageIds: ['millfield'],
    publishAt: getTime(-12, '16:25'),
  },
  {
    title: 'Police warn of callers posing as bank staff',
    paragraphs: [
      'Several residents have been asked on the phone to hand over their bank card. Neither your bank nor the police will ever ask for that.',
      '1. Hang up. It is not rude.\n2. Call your bank on the number printed on your card.\n3. Tell the police on 110.',
      'Please pass this on to relatives who do not use the app.',
    ],
    publishAt: getTime(-14, '13:50'),
  },
  {
    title: 'Under-11s win the district cup',
    paragraphs: [
      'A goal in the last minute made it 3–2 and brought the cup to Meadow Lane for the first time in nineteen years.',
      'The team trains on Tuesdays at 17:00. Girls and boys are welcome to try it out, and the club lends boots.',
    ],
    pictures: ['football'],
    publishAt: getTime(-16, '18:05'),
  },
  {
    title: 'Street lamps change to LED',
    paragraphs: [
      'All 312 lamps will be converted, starting in Ashgrove. They use two thirds less power, and their warm light attracts fewer insects.',
      'If a lamp stays dark, report it on the board under Defect/Damage. The number on the pole helps us find it.',
    ],
    pictures: ['street-lamp'],
    publishAt: getTime(-19, '10:35'),
  },
  {
    title: 'Six beds free in the community garden',
    paragraphs: [
      'A raised bed costs 20 euros a year, including water, compost and the use of the tool shed. Two of them can be worked from a chair.',
      'No experience is needed. Write to garden@ammerbrook.example.org.',
    ],
    pictures: ['garden'],
    villageIds: ['ammerbrook'],
    publishAt: getTime(-22, '11:15'),
  },
  {
    title: 'Town hall stays open later on Thursdays',
    paragraphs: [
      'In our survey, people who work out of town asked for one late day. The citizens’ office is now open until 18:00 on Thursdays.',
      'For a passport or an identity card, book a time at https://ammerbrook.example.org/appointments or on 0555 0100. For everything else, just come in.',
    ],
    pictures: ['town-hall'],
    publishAt: getTime(-25, '08:30'),
  },
  {
    title: 'Siren test: all four villages heard it',
    paragraphs: [
      'The new siren on the chapel in Upper Linden passed its first test, and so did the three older ones.',
      'A rising and falling tone of one minute means: go indoors, close the windows and turn on the radio. A steady tone means that the danger is over.',
    ],
    publishAt: getTime(-29, '14:00'),
  },
  {
    title: 'Volunteers deliver their 1,000th bag of shopping',
    paragraphs: [
      'Eighteen volunteers shop every week for neighbours who cannot get out. The service is free; you pay only for what is in the bag.',
      'To ask for help, or to give an hour a week, call 0555 0175.',
    ],
    pictures: ['groceries'],
    publishAt: getTime(-33, '15:40'),
  },
  {
    title: 'Linden Trail has new signposts',
    paragraphs: [
      'The walking club has marked all eleven kilometres afresh. The trail starts at the chapel, climbs to the lookout and returns past the Old Mill.',
      'Allow three hours. Free maps are in the box at the chapel gate.',
    ],
    pictures: ['hiking', 'lake-bench'],
    villageIds: ['upper-linden', 'millfield'],
    publishAt: getTime(-38, '09:55'),
  },
  {
    title: 'Road repairs: these streets come first',
    paragraphs: [
      'The works yard has inspected all 41 kilometres of our roads and read your reports. Work will be done in this order:',
      '1. Mill Bridge\n2. School Lane\n3. Ash Road\n4. Linden Street',
      'Residents get a letter one week before work starts at their door.',
    ],
    pictures: ['pothole', 'roadworks'],
    publishAt: getTime(-44, '10:10'),
  },
  {
    title: 'Grants for local clubs',
    paragraphs: [
      'Every registered club can apply for up to 1,500 euros for equipment, training or work with young people.',
      'One page is enough: tell us what you plan and what it costs. Send it to finance@ammerbrook.example.org.',
    ],
    publishAt: getTime(-51, '11:45'),
  },
  {
    title: 'Fibre broadband reaches Ashgrove',
    paragraphs: [
      'The last trench on Forest Lane has been filled, and all 140 households can now order a connection.',
      'If the pavement outside your house was not put back properly, tell the building office on 0555 0130. The contractor must repair it free of charge.',
    ],
    pictures: ['roadworks'],
    villageIds: ['ashgrove'],
    publishAt: getTime(-58, '13:20'),
  },
  {
    title: 'The recycling yard now takes cooking oil',
    paragraphs: [
      'Bring used oil to Station Road in a closed plastic bottle. It is made into fuel, and no longer blocks our drains.',
      'Clearing fat from the sewers cost the municipality 11,000 euros last year.',
    ],
    pictures: ['waste-bins'],
    publishAt: getTime(-66, '08:50'),
  },
  {
    title: 'Please cut back hedges along pavements',
    paragraphs: [
      'An overgrown hedge pushes children and wheelchair users into the road. Owners must keep clear:',
      '- 2.5 metres above a pavement\n- 4.5 metres above a road\n- all street lamps and signs',
      'Check for nests first. The recycling yard takes cuttings free of charge.',
    ],
    publishAt: getTime(-75, '14:15'),
  },
  {
    title: 'Welcome to the Ammerbrook app',
    paragraphs: [
      'News from the town hall now reaches you the moment it is written. You need no account to read it, and it works without a signal.',
      'On the board you can ask neighbours for help, share an idea or report damage. Under Service you will find offices, shops, events and your bin days.',
      'The notice boards and the printed newsletter stay as they are.',
    ],
    pictures: ['market'],
    publishAt: getTime(-90, '09:00'),
  },
];
