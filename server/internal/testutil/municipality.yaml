name: Ammerbrook
language: en
timeZone: Europe/Berlin
centre: { lat: 49.62, lng: 10.42 }
villages:
  - { id: ammerbrook, name: Ammerbrook }
  - { id: millfield, name: Millfield }
  - { id: ashgrove, name: Ashgrove }
  - { id: upper-linden, name: Upper Linden }
contact:
  name: Ammerbrook Town Hall
  address: 1 Market Square, 91000 Ammerbrook
  phone: +49 9999 1000
  email: townhall@example.org
legalPages:
  rules: { en: Be kind., de: Seien Sie freundlich. }
  privacy: { en: Nothing <b>tracks</b> you. }
  imprint: { en: Municipality of Ammerbrook }
  accessibility: { en: Tell us about barriers. }
  account-deletion: { en: Write to the town hall. }
