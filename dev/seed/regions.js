/** The regions of the seeded members. The test logins are in the first one. */
export const REGIONS = [
  {
    memberCount: 84,
    locale: 'fr',
    timeZone: 'Europe/Paris',
    countryCode: 'FR',
    towns: [
      { city: 'Lyon', lat: 45.75, lng: 4.85 },
      { city: 'Villeurbanne', lat: 45.77, lng: 4.9 },
      { city: 'Lyon', lat: 45.78, lng: 4.81 },
      { city: 'Vénissieux', lat: 45.7, lng: 4.88 },
      { city: 'Lyon', lat: 45.73, lng: 4.84 },
      { city: 'Saint-Priest', lat: 45.7, lng: 4.94 },
      { city: 'Vienne', lat: 45.52, lng: 4.87 },
    ],
  },
  {
    memberCount: 18,
    locale: 'fr',
    timeZone: 'Europe/Paris',
    countryCode: 'FR',
    towns: [
      { city: 'Paris', lat: 48.86, lng: 2.35 },
      { city: 'Saint-Denis', lat: 48.94, lng: 2.36 },
      { city: 'Créteil', lat: 48.79, lng: 2.46 },
    ],
  },
  {
    memberCount: 8,
    locale: 'fr',
    timeZone: 'Europe/Brussels',
    countryCode: 'BE',
    towns: [{ city: 'Brussels', lat: 50.85, lng: 4.35 }],
  },
  {
    memberCount: 8,
    locale: 'fr',
    timeZone: 'America/Toronto',
    countryCode: 'CA',
    towns: [{ city: 'Montréal', lat: 45.51, lng: -73.59 }],
  },
  {
    memberCount: 16,
    locale: 'en',
    timeZone: 'Europe/London',
    countryCode: 'GB',
    towns: [{ city: 'London', lat: 51.51, lng: -0.13 }],
  },
  {
    memberCount: 10,
    locale: 'en',
    timeZone: 'America/Toronto',
    countryCode: 'CA',
    towns: [{ city: 'Toronto', lat: 43.7, lng: -79.4 }],
  },
];
