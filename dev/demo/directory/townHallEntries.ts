import type { DemoEntry } from './DemoEntry';
import { buildSlots, everyDay, weekdays } from './openingHours';
import { buildPlace, places } from './places';

export const offices: DemoEntry[] = [
  {
    name: 'Citizens’ office',
    description:
      'Passports, identity cards, registration and lost property. No appointment needed.',
    phone: '0555 0100',
    email: 'citizens@ammerbrook.example.org',
    website: 'https://ammerbrook.example.org/citizens-office',
    ...places.townHall,
    openingHours: [
      ...buildSlots(weekdays, '08:00', '12:00'),
      ...buildSlots(['Tue'], '14:00', '16:00'),
      ...buildSlots(['Thu'], '14:00', '18:00'),
    ],
  },
  {
    name: 'Registry office',
    description:
      'Births, marriages and deaths, and certificates for all three. Weddings are also held in the Old Mill.',
    phone: '0555 0211',
    email: 'registry@ammerbrook.example.org',
    ...places.townHall,
    openingHours: buildSlots(['Mon', 'Wed', 'Fri'], '08:30', '12:00'),
  },
  {
    name: 'Building office',
    description: 'Building applications, development plans and advice before you buy a plot.',
    phone: '0555 0130',
    email: 'building@ammerbrook.example.org',
    website: 'https://ammerbrook.example.org/building',
    ...places.townHall,
    openingHours: [
      ...buildSlots(['Tue', 'Thu'], '08:00', '12:00'),
      ...buildSlots(['Thu'], '14:00', '18:00'),
    ],
  },
  {
    name: 'Treasury',
    description: 'Property tax, dog tax, water bills and direct debits.',
    phone: '0555 0213',
    email: 'treasury@ammerbrook.example.org',
    ...places.townHall,
    openingHours: buildSlots(weekdays, '09:00', '12:00'),
  },
  {
    name: 'Municipal works yard',
    description:
      'Roads, street lamps, green spaces and winter service. The quickest way to report damage is the board in this app.',
    phone: '0555 0160',
    email: 'works@ammerbrook.example.org',
    ...buildPlace('Station Road 18, Ammerbrook', 49.6224, 10.4139),
    openingHours: [
      ...buildSlots(['Mon', 'Tue', 'Wed', 'Thu'], '07:00', '16:00'),
      ...buildSlots(['Fri'], '07:00', '12:30'),
    ],
  },
];

export const contacts: DemoEntry[] = [
  {
    name: 'Mayor Helen Hartmann',
    description: 'Bring your questions and ideas to the weekly consultation hour.',
    phone: '0555 0215',
    email: 'mayor@ammerbrook.example.org',
    ...places.townHall,
    openingHours: buildSlots(['Thu'], '16:00', '18:00'),
  },
  {
    name: 'Stefan Keller, Millfield councillor',
    description: 'Your link to the council for everything in Millfield.',
    phone: '0555 0216',
    email: 'millfield@ammerbrook.example.org',
    openingHoursText: 'Evenings, by arrangement',
  },
  {
    name: 'Ruth Sommer, Ashgrove councillor',
    description: 'Your link to the council for everything in Ashgrove.',
    phone: '0555 0217',
    email: 'ashgrove@ammerbrook.example.org',
  },
  {
    name: 'Jonas Albrecht, Upper Linden councillor',
    description: 'Your link to the council for everything in Upper Linden.',
    phone: '0555 0218',
    email: 'upper-linden@ammerbrook.example.org',
  },
  {
    name: 'Water emergency line',
    description: 'For burst pipes and cloudy or missing tap water, day and night.',
    phone: '0555 0161',
    openingHours: buildSlots(everyDay, '00:00', '00:00'),
  },
  {
    name: 'Family and seniors’ advice',
    description: 'Free, confidential help with childcare, care at home and applications.',
    phone: '0555 0220',
    email: 'advice@ammerbrook.example.org',
    ...places.parishHall,
    openingHours: [
      ...buildSlots(['Wed'], '09:00', '12:00'),
      ...buildSlots(['Wed'], '14:00', '17:00'),
    ],
  },
];

export const onlineServices: DemoEntry[] = [
  {
    name: 'Book an appointment',
    description: 'Choose a time at the citizens’ office or the registry office.',
    website: 'https://ammerbrook.example.org/appointments',
  },
  {
    name: 'Passport status',
    description: 'See whether your passport or identity card is ready to collect.',
    website: 'https://ammerbrook.example.org/passport-status',
  },
  {
    name: 'Register a move',
    description: 'Tell us your new address within two weeks of moving.',
    website: 'https://ammerbrook.example.org/move',
  },
  {
    name: 'Submit a water meter reading',
    description: 'Have your customer number and the meter number ready.',
    website: 'https://ammerbrook.example.org/water-meter',
  },
  {
    name: 'Register a dog',
    description: 'Register or deregister a dog for dog tax.',
    website: 'https://ammerbrook.example.org/dog-tax',
  },
  {
    name: 'Apply for a kindergarten place',
    description: 'One application covers both kindergartens.',
    website: 'https://ammerbrook.example.org/kindergarten',
  },
];

export const voucher: DemoEntry[] = [
  {
    name: 'Buy the village voucher',
    description:
      'A gift that stays in Ammerbrook: 10, 25 or 50 euros, to print at home or collect at the town hall.',
    website: 'https://ammerbrook.example.org/voucher',
  },
  {
    name: 'Where to spend it',
    description: 'More than 20 shops, inns and trades accept the voucher.',
    website: 'https://ammerbrook.example.org/voucher/shops',
  },
  {
    name: 'Check your balance',
    description: 'Enter the number on the back of your voucher.',
    website: 'https://ammerbrook.example.org/voucher/balance',
  },
];

export const wasteDisposal: DemoEntry[] = [
  {
    name: 'Recycling yard',
    description:
      'Cardboard, scrap metal, electrical devices, wood and rubble, in household amounts.',
    phone: '0555 0221',
    website: 'https://ammerbrook.example.org/recycling',
    ...buildPlace('Station Road 12, Ammerbrook', 49.6216, 10.4139),
    openingHours: [
      ...buildSlots(['Wed'], '14:00', '18:00'),
      ...buildSlots(['Fri'], '13:00', '17:00'),
      ...buildSlots(['Sat'], '09:00', '13:00'),
    ],
  },
  {
    name: 'Garden waste site',
    description: 'Hedge cuttings, leaves and grass. Finished compost is free to take.',
    ...buildPlace('Forest Lane 15, Ashgrove', 49.6175, 10.4022),
    openingHours: buildSlots(['Sat'], '10:00', '16:00'),
  },
  {
    name: 'Bottle banks',
    description: 'White, green and brown glass. Please keep to the hours for the neighbours’ sake.',
    ...places.millfieldCarPark,
    openingHours: buildSlots(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'], '07:00', '20:00'),
  },
  {
    name: 'Bulky waste booking',
    description: 'Two collections a year are free. Book at least a week before the date.',
    phone: '0555 0222',
    website: 'https://ammerbrook.example.org/bulky-waste',
    openingHours: buildSlots(weekdays, '08:00', '16:00'),
  },
];
