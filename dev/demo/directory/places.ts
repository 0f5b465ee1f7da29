import type { DemoEntry } from './DemoEntry';

type Place = Required<Pick<DemoEntry, 'address' | 'location'>>;

export function buildPlace(address: string, lat: number, lng: number): Place {
  return { address, location: { lat, lng } };
}

/** Places that several entries share. They match dev/ammerbrook.geojson. */
export const places = {
  townHall: buildPlace('Town hall, Market Square 1, Ammerbrook', 49.6203, 10.4195),
  marketSquare: buildPlace('Market Square, Ammerbrook', 49.6205, 10.4191),
  parishHall: buildPlace('Parish hall, Church Road 9, Ammerbrook', 49.6223, 10.4198),
  church: buildPlace('St Mary’s Church, Church Road 5, Ammerbrook', 49.6216, 10.4206),
  sportsGround: buildPlace('Sports ground, Meadow Lane 20, Ammerbrook', 49.6163, 10.4212),
  fireStation: buildPlace('Fire station, High Street 41, Ammerbrook', 49.6196, 10.4146),
  millfieldCarPark: buildPlace('Car park, Barley Street, Millfield', 49.6134, 10.4356),
  oldMill: buildPlace('Old Mill, Mill Lane 12, Millfield', 49.6135, 10.4318),
};
