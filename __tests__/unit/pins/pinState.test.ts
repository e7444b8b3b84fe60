import {
  applyPendingConfirmation,
  getConfirmState,
  getPinPhase,
  getReachability,
} from '../../../src/services/pins/pinState';
import { buildPin, NOW } from '../../support/pinFixtures';

describe('getPinPhase', () => {
  it.each([
    ['live', {}],
    ['expired', { expiresAt: '2027-01-08T10:00:00Z' }],
    ['expired', { status: 'expired' }],
    ['scheduled', { eventAt: '2027-01-08T10:00:01Z' }],
    ['live', { eventAt: '2027-01-08T10:00:00Z' }],
    ['hidden', { status: 'hidden', expiresAt: '2027-01-08T09:00:00Z' }],
  ])('returns %s for a pin with %j', (expectedPhase, fields) => {
    expect(getPinPhase(buildPin(fields), NOW)).toBe(expectedPhase);
  });
});

describe('getReachability', () => {
  const conditions = { isOffline: false, hasLocationAccess: true, confirmRadiusM: 500 };

  it.each([
    ['ready', { distanceM: 500 }],
    ['tooFar', { distanceM: 510 }],
    ['ready', { distanceM: null }],
    ['noLocation', { distanceM: null, hasLocationAccess: false }],
    ['offline', { distanceM: 800, isOffline: true }],
  ])('returns %s for %j', (expectedReachability, changes) => {
    expect(getReachability({ ...conditions, ...changes })).toBe(expectedReachability);
  });
});

describe('getConfirmState', () => {
  it.each([
    ['ready', {}, 'live', 'ready'],
    ['tooFar', {}, 'live', 'tooFar'],
    ['own', { isMine: true }, 'live', 'tooFar'],
    ['confirmed', { hasConfirmed: true }, 'live', 'offline'],
    ['scheduled', {}, 'scheduled', 'tooFar'],
    ['expired', { hasConfirmed: true }, 'expired', 'ready'],
    ['hidden', { isMine: true }, 'hidden', 'ready'],
  ])('returns %s for %j in phase %s when %s', (expectedState, fields, phase, reachability) => {
    expect(getConfirmState(buildPin(fields), phase, reachability)).toBe(expectedState);
  });
});

describe('applyPendingConfirmation', () => {
  it('counts the confirmation and undoes "Probably cleared"', () => {
    expect(applyPendingConfirmation(buildPin({ isProbablyCleared: true }))).toMatchObject({
      confirmCount: 7,
      hasConfirmed: true,
      isProbablyCleared: false,
    });
  });

  it('does not count a confirmation that the pin already includes', () => {
    expect(applyPendingConfirmation(buildPin({ hasConfirmed: true })).confirmCount).toBe(6);
  });
});
