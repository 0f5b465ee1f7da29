import { findWeekday, getTime } from '../calendar';
import type { DemoEntry } from './DemoEntry';
import { places } from './places';

const councilDay = findWeekday('Thursday', 2);
const marketDay = findWeekday('Saturday', 2);
const matchDay = findWeekday('Sunday');
const repairDay = findWeekday('Saturday', 9);
const hikeDay = findWeekday('Sunday', 10);
const donationDay = findWeekday('Wednesday', 16);
const cleanUpDay = findWeekday('Saturday', 30);
const festivalDay = findWeekday('Friday', 50);

export const events: DemoEntry[] = [
  {
    name: 'Photo exhibition: Ammerbrook then and now',
    description: 'A hundred years of village life from family albums. Free entry.',
    ...places.townHall,
    event: { start: getTime(-2, '00:00'), end: getTime(5, '00:00'), allDay: true },
  },
  {
    name: 'Council meeting',
    description:
      'On the agenda: the budget, the playground and the new bus timetable. Open to the public.',
    ...places.townHall,
    event: { start: getTime(councilDay, '19:00') },
  },
  {
    name: 'Village market',
    description: 'Cheese, honey, vegetables and crafts from the four villages.',
    ...places.marketSquare,
    event: { start: getTime(marketDay, '10:00'), end: getTime(marketDay, '16:00') },
  },
  {
    name: 'Home football match',
    description: 'The first team plays its neighbours. The club house is open.',
    ...places.sportsGround,
    event: { start: getTime(matchDay, '15:00'), end: getTime(matchDay, '17:00') },
  },
  {
    name: 'Repair café',
    description: 'Bring what is broken, and volunteers will help you to mend it.',
    ...places.parishHall,
    event: { start: getTime(repairDay, '14:00'), end: getTime(repairDay, '17:00') },
  },
  {
    name: 'Guided hike to the lookout',
    description: 'Nine kilometres at an easy pace, with a stop for soup.',
    ...places.millfieldCarPark,
    event: { start: getTime(hikeDay, '10:00'), end: getTime(hikeDay, '14:30') },
  },
  {
    name: 'Blood donation',
    description: 'Bring your identity card. Every donor gets a hot meal.',
    ...places.parishHall,
    event: { start: getTime(donationDay, '16:00'), end: getTime(donationDay, '20:00') },
  },
  {
    name: 'Village clean-up day',
    description: 'Gloves and bags are handed out all day at the fire station.',
    ...places.fireStation,
    event: { start: getTime(cleanUpDay, '00:00'), allDay: true },
  },
  {
    name: 'Mill festival',
    description: 'Three days of music, bread from the wood oven and tours of the mill.',
    ...places.oldMill,
    event: { start: getTime(festivalDay, '18:00'), end: getTime(festivalDay + 2, '18:00') },
  },
];
