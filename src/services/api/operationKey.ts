import { matchQuery, type Query, type QueryKey } from '@tanstack/react-query';
import type * as operations from './generated/sdk.gen';

export type OperationId = keyof typeof operations;

/** Matches every query of the operation. A generated key names its operation in `_id`. */
export function buildOperationKey(operationId: OperationId): QueryKey {
  return [{ _id: operationId }];
}

const PUBLIC_OPERATION_IDS: OperationId[] = ['getTile', 'getConfig'];

/** False for the responses that are the same for every user. */
export function isAccountQuery(query: Query): boolean {
  return !PUBLIC_OPERATION_IDS.some((operationId) =>
    matchQuery({ queryKey: buildOperationKey(operationId) }, query),
  );
}
