import type { CheckpointInput } from '../checkpoints/checkpoints.schemas.js';
import type { WorldInput } from '../worlds/worlds.schemas.js';

export interface WorldContent extends WorldInput {
  checkpoints: Omit<CheckpointInput, 'id'>[];
}

/** Each circle covers public pavement from which its puzzle can be solved without a ticket. */
export const POSTMAN_ROUTE = {
  market: { lat: 10.772, lng: 106.6984, radiusM: 90 },
  cityHall: { lat: 10.7761, lng: 106.7014, radiusM: 80 },
  operaHouse: { lat: 10.7765, lng: 106.703, radiusM: 70 },
  postOffice: { lat: 10.7798, lng: 106.6999, radiusM: 70 },
  cathedral: { lat: 10.7793, lng: 106.6995, radiusM: 60 },
  park: { lat: 10.7787, lng: 106.6971, radiusM: 130 },
};

// SHA-256 of each answer as the app normalizes it: lower case, letters and digits, no diacritics.
export const BOULEVARD_ANSWER_HASHES = [
  '278dbbc143a928cc7872ed1bce8d911675d8552c3cdabd5c2a0830ef4cbd7a8b', // Nguyễn Huệ
  '9171a4a37da4c5e2e5831f476e995197bf22ac0f5b685a306b1dee9ce976dcbc', // Đường Nguyễn Huệ
  'e046349eaa8f25021e6bf8e39a53962ca7c3dd87df233c7658eea6587ec8b151', // Đại lộ Nguyễn Huệ
  '603225f75e06e4addf68397ea37d91734eb54e4454826527c9c3d4a6b844a79c', // Phố đi bộ Nguyễn Huệ
  '07f9e24d0115eb6cf6bca7ebf952b70648add16a01657b72f9885da11d773ff6', // Nguyen Hue Street
  '274ecb148c8834302b5e9966fb7029b34d8917cb4543433aa309cada97baaa62', // Nguyen Hue Boulevard
  'fa8ac707b1396d93a85c63bd2b857ffcfadde5620073cf6b42a2e23c43b6390a', // Nguyen Hue Walking Street
  '5e254a17d77d98de6cc244e8df08377070941d1c0940db7ca30ac9e83ae8906f', // Quang Trung
];

export const YEAR_ANSWER_HASHES = [
  'fd242859bc18ffbb2b9c9bdb1ce4d1c464a3c6b43a47cac42cab7b6030152143', // 1891
  '5ef866f7a5ddb5fdc9a3713f4eca305bb2ac2e017b84e27ff8725d630c2deee1', // Năm 1891
  '98d9bbd7ae6c2016359808ca59a3fb213a24992e5745f4e49d5d13176201611c', // 1886–1891
];
