import { getDate } from '../calendar';
import type { DemoEntry } from './DemoEntry';
import { buildSlots, everyDay, weekdays } from './openingHours';
import { buildPlace, places } from './places';

export const gastronomy: DemoEntry[] = [
  {
    name: 'The Golden Bell',
    description:
      'Village inn with Franconian cooking, a Sunday roast and a beer garden under the chestnuts.',
    phone: '0555 0223',
    email: 'hello@golden-bell.example.org',
    website: 'https://golden-bell.example.org',
    ...buildPlace('High Street 8, Ammerbrook', 49.6202, 10.422),
    openingHours: [
      ...buildSlots(['Wed', 'Thu', 'Fri', 'Sat'], '11:30', '14:00'),
      ...buildSlots(['Wed', 'Thu', 'Fri', 'Sat'], '17:00', '22:00'),
      ...buildSlots(['Sun'], '11:00', '20:00'),
    ],
  },
  {
    name: 'Old Mill Café',
    description: 'Breakfast and home-made cakes beside the mill pond.',
    phone: '0555 0224',
    email: 'hello@old-mill-cafe.example.org',
    website: 'https://old-mill-cafe.example.org',
    ...places.oldMill,
    openingHours: buildSlots(['Thu', 'Fri', 'Sat', 'Sun'], '09:00', '18:00'),
  },
  {
    name: 'Pizzeria Da Lucia',
    description: 'Wood-fired pizza and fresh pasta. Delivers to all four villages.',
    phone: '0555 0225',
    email: 'hello@da-lucia.example.org',
    website: 'https://da-lucia.example.org',
    ...buildPlace('Market Square 6, Ammerbrook', 49.6206, 10.4187),
    openingHours: buildSlots(['Mon', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'], '17:00', '22:30'),
  },
  {
    name: 'The Smithy',
    description: 'Pub in the old forge, with darts, a quiz on Thursdays and live music.',
    phone: '0555 0226',
    email: 'hello@smithy.example.org',
    website: 'https://smithy.example.org',
    ...buildPlace('Smithy Lane 3, Ammerbrook', 49.6194, 10.4181),
    openingHours: [
      ...buildSlots(['Tue', 'Wed', 'Thu'], '18:00', '00:00'),
      ...buildSlots(['Fri', 'Sat'], '18:00', '02:00'),
    ],
  },
  {
    name: 'Linden Lodge',
    description: 'Soup, cold platters and cider for walkers on their way to the lookout.',
    phone: '0555 0227',
    ...buildPlace('Lookout Road 7, Upper Linden', 49.629, 10.4304),
    openingHours: buildSlots(['Fri', 'Sat', 'Sun'], '11:00', '19:00'),
    closedPeriods: [
      { from: getDate(-3), to: getDate(11), note: 'Closed while the kitchen is renovated' },
    ],
  },
];

export const shopping: DemoEntry[] = [
  {
    name: 'Bakery Sun',
    description: 'Bread, rolls and cakes from our own oven. We accept the village voucher.',
    phone: '0555 0228',
    email: 'hello@bakery-sun.example.org',
    website: 'https://bakery-sun.example.org',
    ...buildPlace('School Lane 4, Ammerbrook', 49.6186, 10.4187),
    openingHours: [
      ...buildSlots(weekdays, '06:30', '18:00'),
      ...buildSlots(['Sat'], '07:00', '12:30'),
    ],
  },
  {
    name: 'Bäckerei Müller',
    description:
      'Family bakery since 1928, known for sourdough and pretzels. Fresh rolls on Sundays.',
    phone: '0555 0229',
    ...buildPlace('Barley Street 2, Millfield', 49.6138, 10.4351),
    openingHours: [
      ...buildSlots(['Tue', 'Wed', 'Thu', 'Fri', 'Sat'], '06:00', '12:30'),
      ...buildSlots(['Sun'], '07:30', '10:30'),
    ],
  },
  {
    name: 'Village shop',
    description: 'Groceries, newspapers and the post counter, run by a residents’ cooperative.',
    phone: '0555 0230',
    email: 'hello@village-shop.example.org',
    website: 'https://village-shop.example.org',
    ...buildPlace('High Street 19, Ammerbrook', 49.62, 10.418),
    openingHours: [
      ...buildSlots(weekdays, '07:30', '12:30'),
      ...buildSlots(weekdays, '14:30', '18:30'),
      ...buildSlots(['Sat'], '07:30', '13:00'),
    ],
  },
  {
    name: 'Butcher Engel',
    description: 'Meat and sausages from local farms, and a hot lunch on weekdays.',
    phone: '0555 0231',
    ...buildPlace('High Street 14, Ammerbrook', 49.6198, 10.4193),
    openingHours: [
      ...buildSlots(['Tue', 'Wed', 'Thu', 'Fri'], '07:00', '13:00'),
      ...buildSlots(['Tue', 'Wed', 'Thu', 'Fri'], '15:00', '18:00'),
      ...buildSlots(['Sat'], '07:00', '12:00'),
    ],
  },
  {
    name: 'Ashgrove farm shop',
    description: 'Milk, eggs, cheese and potatoes from the self-service hut, at any hour.',
    phone: '0555 0232',
    email: 'hello@ashgrove-farm.example.org',
    website: 'https://ashgrove-farm.example.org',
    ...buildPlace('Ash Road 30, Ashgrove', 49.6151, 10.4022),
    openingHours: buildSlots(everyDay, '00:00', '00:00'),
  },
  {
    name: 'Willow Flowers',
    description: 'Bouquets, wreaths and bedding plants.',
    phone: '0555 0233',
    ...buildPlace('Garden Street 5, Ammerbrook', 49.621, 10.4179),
    openingHours: [
      ...buildSlots(['Mon', 'Tue', 'Thu', 'Fri'], '09:00', '12:30'),
      ...buildSlots(['Mon', 'Tue', 'Thu', 'Fri'], '14:00', '18:00'),
      ...buildSlots(['Sat'], '09:00', '12:30'),
    ],
  },
];

export const health: DemoEntry[] = [
  {
    name: 'Dr Amira Novak, family doctor',
    description: 'General practice with check-ups, vaccinations and home visits.',
    phone: '0555 0234',
    email: 'hello@dr-novak.example.org',
    website: 'https://dr-novak.example.org',
    ...buildPlace('High Street 5, Ammerbrook', 49.62, 10.4226),
    openingHours: [
      ...buildSlots(weekdays, '08:00', '12:00'),
      ...buildSlots(['Mon', 'Thu'], '15:00', '18:00'),
    ],
    closedPeriods: [{ from: getDate(18), to: getDate(25), note: 'Practice holiday' }],
  },
  {
    name: 'Market Pharmacy',
    description: 'Order by noon and your medicine is delivered the same day.',
    phone: '0555 0235',
    email: 'hello@market-pharmacy.example.org',
    website: 'https://market-pharmacy.example.org',
    ...buildPlace('Market Square 3, Ammerbrook', 49.6202, 10.4186),
    openingHours: [
      ...buildSlots(weekdays, '08:00', '12:30'),
      ...buildSlots(weekdays, '14:00', '18:30'),
      ...buildSlots(['Sat'], '08:30', '12:30'),
    ],
  },
  {
    name: 'Dr Paul Winter, dentist',
    description: 'Dental care for children and adults. Step-free access.',
    phone: '0555 0236',
    ...buildPlace('Well Street 7, Ammerbrook', 49.6209, 10.4211),
    openingHours: [
      ...buildSlots(['Mon', 'Tue', 'Thu'], '08:00', '12:00'),
      ...buildSlots(['Mon', 'Tue', 'Thu'], '14:00', '18:00'),
      ...buildSlots(['Wed', 'Fri'], '08:00', '13:00'),
    ],
  },
  {
    name: 'Brookside Physiotherapy',
    description: 'Physiotherapy, massage and back classes.',
    phone: '0555 0237',
    email: 'hello@brookside-physio.example.org',
    website: 'https://brookside-physio.example.org',
    ...buildPlace('Brook Way 11, Ammerbrook', 49.6186, 10.4218),
    openingHoursText: 'By appointment',
  },
  {
    name: 'Community nursing service',
    description: 'Care at home, meals on wheels and an emergency call button.',
    phone: '0555 0238',
    ...buildPlace('Vicarage Lane 2, Ammerbrook', 49.6208, 10.4223),
    openingHours: buildSlots(everyDay, '06:00', '22:00'),
  },
];

export const crafts: DemoEntry[] = [
  {
    name: 'Fischer Joinery',
    description: 'Windows, stairs and furniture made to measure, and repairs.',
    phone: '0555 0239',
    email: 'hello@fischer-joinery.example.org',
    website: 'https://fischer-joinery.example.org',
    ...buildPlace('Tanners Yard 6, Ammerbrook', 49.6207, 10.4163),
    openingHours: [
      ...buildSlots(['Mon', 'Tue', 'Wed', 'Thu'], '07:00', '16:30'),
      ...buildSlots(['Fri'], '07:00', '12:00'),
    ],
  },
  {
    name: 'Vogel Plumbing & Heating',
    description: 'Bathrooms, heat pumps and boiler servicing.',
    phone: '0555 0240',
    email: 'hello@vogel-heating.example.org',
    website: 'https://vogel-heating.example.org',
    ...buildPlace('Millers Close 4, Millfield', 49.6151, 10.4357),
    openingHours: buildSlots(weekdays, '07:30', '17:00'),
  },
  {
    name: 'Huber Garage',
    description: 'Servicing, tyres and inspections for cars and tractors.',
    phone: '0555 0241',
    ...buildPlace('Kiln Close 1, Ammerbrook', 49.6193, 10.4137),
    openingHours: [
      ...buildSlots(weekdays, '08:00', '12:00'),
      ...buildSlots(weekdays, '13:00', '17:30'),
    ],
  },
  {
    name: 'Salon Marie',
    description: 'Hairdresser for the whole family. Home visits for seniors.',
    phone: '0555 0242',
    ...buildPlace('Weavers Row 9, Ammerbrook', 49.6194, 10.4213),
    openingHours: [
      ...buildSlots(['Tue', 'Wed', 'Thu', 'Fri'], '09:00', '18:00'),
      ...buildSlots(['Sat'], '08:00', '13:00'),
    ],
  },
  {
    name: 'Bright Electrical',
    description: 'Wiring, solar panels and wall chargers.',
    phone: '0555 0243',
    email: 'hello@bright-electrical.example.org',
    website: 'https://bright-electrical.example.org',
    ...buildPlace('Acorn Way 8, Ashgrove', 49.6143, 10.4036),
    openingHours: buildSlots(weekdays, '08:00', '16:00'),
  },
];
