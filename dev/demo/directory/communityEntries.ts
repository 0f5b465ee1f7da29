import type { DemoEntry } from './DemoEntry';
import { buildSlots, everyDay, weekdays } from './openingHours';
import { buildPlace, places } from './places';

export const leisure: DemoEntry[] = [
  {
    name: 'Ammerbrook Sports Club',
    description:
      'Football, gymnastics and table tennis from age four. The first three sessions are free.',
    phone: '0555 0244',
    email: 'hello@sports-club.example.org',
    website: 'https://sports-club.example.org',
    ...places.sportsGround,
  },
  {
    name: 'Library',
    description: 'Books, audiobooks and games. Free for children.',
    phone: '0555 0245',
    email: 'library@ammerbrook.example.org',
    website: 'https://ammerbrook.example.org/library',
    ...buildPlace('School Lane 15, Ammerbrook', 49.6187, 10.4166),
    openingHours: [
      ...buildSlots(['Tue', 'Thu'], '15:00', '18:00'),
      ...buildSlots(['Sat'], '10:00', '12:00'),
    ],
  },
  {
    name: 'Orchard playground',
    description: 'Climbing tower, sandpit and a water pump, with benches in the shade.',
    ...buildPlace('Orchard Way, Ammerbrook', 49.6173, 10.4181),
    openingHours: buildSlots(everyDay, '08:00', '20:00'),
  },
  {
    name: 'Brass band',
    description: 'Rehearses on Fridays at 19:30. Instruments can be borrowed.',
    phone: '0555 0246',
    email: 'hello@brass-band.example.org',
    website: 'https://brass-band.example.org',
    ...places.parishHall,
  },
];

export const mobility: DemoEntry[] = [
  {
    name: 'Bus 214',
    description: 'Runs hourly to the railway station, by way of Millfield.',
    website: 'https://ammerbrook.example.org/bus',
    ...buildPlace('Bus stop, High Street, Ammerbrook', 49.62, 10.4206),
  },
  {
    name: 'Community minibus',
    description: 'Volunteers drive you to the doctor or the shops. Book by noon the day before.',
    phone: '0555 0247',
    email: 'minibus@ammerbrook.example.org',
    openingHours: buildSlots(weekdays, '08:00', '12:00'),
  },
  {
    name: 'Car sharing',
    description: 'An electric car for members, booked by the hour.',
    phone: '0555 0248',
    email: 'hello@car-sharing.example.org',
    website: 'https://car-sharing.example.org',
    ...places.marketSquare,
    openingHours: buildSlots(everyDay, '00:00', '00:00'),
  },
  {
    name: 'Taxi Lang',
    description: 'Station transfers and patient transport.',
    phone: '0555 0249',
    openingHours: [
      ...buildSlots(['Sun', 'Mon', 'Tue', 'Wed', 'Thu'], '06:00', '23:00'),
      ...buildSlots(['Fri', 'Sat'], '06:00', '03:00'),
    ],
  },
];

export const tourism: DemoEntry[] = [
  {
    name: 'Linden lookout',
    description:
      'Climb 96 steps for a view over the whole Ammer valley. Twenty minutes on foot from the chapel.',
    ...buildPlace('Lookout Trail, Upper Linden', 49.6308, 10.4331),
    openingHours: buildSlots(everyDay, '00:00', '00:00'),
  },
  {
    name: 'Mill museum',
    description: 'A working water mill from 1742. Groups can book a tour on any day.',
    phone: '0555 0250',
    email: 'hello@mill-museum.example.org',
    website: 'https://mill-museum.example.org',
    ...places.oldMill,
    openingHours: buildSlots(['Sat', 'Sun'], '13:00', '17:00'),
  },
  {
    name: 'St Mary’s Church',
    description: 'Gothic church with the belfry that appears on our coat of arms.',
    ...places.church,
    openingHours: buildSlots(everyDay, '09:00', '18:00'),
  },
  {
    name: 'Chapel View guest house',
    description: 'Six quiet rooms and a holiday flat, with breakfast from the farm.',
    phone: '0555 0251',
    email: 'hello@chapel-view.example.org',
    website: 'https://chapel-view.example.org',
    ...buildPlace('Chapel Lane 3, Upper Linden', 49.6292, 10.4273),
    openingHoursText: 'Check-in from 15:00',
  },
];

export const volunteering: DemoEntry[] = [
  {
    name: 'Volunteer fire brigade',
    description: 'Training is every other Monday at 19:00. The youth group starts at age twelve.',
    phone: '0555 0252',
    email: 'hello@fire-brigade.example.org',
    website: 'https://fire-brigade.example.org',
    ...places.fireStation,
  },
  {
    name: 'Neighbours helping neighbours',
    description: 'Give an hour a week for shopping, a lift or a chat, or ask for one.',
    phone: '0555 0175',
    email: 'neighbours@ammerbrook.example.org',
    openingHours: buildSlots(['Mon', 'Thu'], '10:00', '12:00'),
  },
  {
    name: 'Community garden',
    description: 'Dig, sow and share the harvest. Tools are provided.',
    email: 'garden@ammerbrook.example.org',
    ...buildPlace('Garden Street 14, Ammerbrook', 49.6229, 10.4172),
    openingHoursText: 'Saturdays from 10:00, weather permitting',
  },
  {
    name: 'Reading mentors',
    description: 'Read with a primary school child for half an hour a week.',
    phone: '0555 0254',
    email: 'reading@ammerbrook.example.org',
    ...buildPlace('Primary school, School Lane 15, Ammerbrook', 49.6187, 10.4166),
  },
];
