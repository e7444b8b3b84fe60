import { findReversal, listQueueActions } from '../../../src/services/moderation/moderationActions';

function buildItem(fields = {}) {
  return {
    targetType: 'pin',
    targetId: 'pin-1',
    author: { id: 'user-2' },
    isHidden: false,
    isAuthorSuspended: false,
    isFeatured: false,
    ...fields,
  };
}

describe('listQueueActions', () => {
  it.each([
    [{}, ['hide', 'dismiss', 'suspend']],
    [{ isHidden: true }, ['hide', 'restore', 'dismiss', 'suspend']],
    [{ targetType: 'user' }, ['dismiss', 'suspend']],
    [{ isAuthorSuspended: true }, ['hide', 'dismiss']],
    [{ author: null }, ['hide', 'dismiss']],
  ])('offers an item with %j the actions %j', (fields, expectedActions) => {
    expect(listQueueActions(buildItem(fields)).map(({ action }) => action)).toEqual(
      expectedActions,
    );
  });

  it("targets the item's author with the suspension", () => {
    expect(listQueueActions(buildItem())).toContainEqual({
      action: 'suspend',
      targetType: 'user',
      targetId: 'user-2',
    });
  });
});

describe('findReversal', () => {
  it.each([
    ['hide', { isHidden: true }, 'restore'],
    ['auto_hide', { isHidden: true }, 'restore'],
    ['suspend', { isAuthorSuspended: true }, 'unsuspend'],
    ['feature', { isFeatured: true }, 'unfeature'],
  ])('undoes %s on an item with %j by %s', (action, fields, expectedAction) => {
    expect(findReversal({ action, item: buildItem(fields) }).action).toBe(expectedAction);
  });

  it('returns null when the item has since been restored', () => {
    expect(findReversal({ action: 'hide', item: buildItem() })).toBeNull();
  });
});
