import { calculateDistanceM, type Point } from '../../utils/geo.js';

export interface City extends Point {
  id: string;
  name: string;
  nameVi: string;
  timeZone: string;
  /** The offset of `timeZone`, which must have no daylight saving time. The app computes with it. */
  utcOffsetMinutes: number;
}

export const CITIES: [City, ...City[]] = [
  {
    id: 'ho-chi-minh-city',
    name: 'Ho Chi Minh City',
    nameVi: 'TP. Hồ Chí Minh',
    lat: 10.7755,
    lng: 106.7005,
    timeZone: 'Asia/Ho_Chi_Minh',
    utcOffsetMinutes: 420,
  },
  {
    id: 'hanoi',
    name: 'Hanoi',
    nameVi: 'Hà Nội',
    lat: 21.0285,
    lng: 105.8522,
    timeZone: 'Asia/Ho_Chi_Minh',
    utcOffsetMinutes: 420,
  },
  {
    id: 'da-nang',
    name: 'Da Nang',
    nameVi: 'Đà Nẵng',
    lat: 16.0611,
    lng: 108.2233,
    timeZone: 'Asia/Ho_Chi_Minh',
    utcOffsetMinutes: 420,
  },
];

export function findNearestCity(point: Point): City {
  return CITIES.reduce((nearest, city) =>
    calculateDistanceM(point, city) < calculateDistanceM(point, nearest) ? city : nearest,
  );
}
