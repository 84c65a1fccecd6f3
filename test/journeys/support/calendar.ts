/** Of the rider, the browser and the server alike. */
export const TIME_ZONE = 'Europe/Paris';

/** Every journey starts here, whenever it is run. */
export const MONDAY_NOON = new Date('2027-05-10T12:00:00+02:00');
