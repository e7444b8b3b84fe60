import { defineRoute } from '../../http/route.js';
import {
  addExploredCellsSchema,
  explorationGainSchema,
  explorationSummarySchema,
  exploredCellsSchema,
} from './exploration.schemas.js';
import {
  addExploredCells,
  eraseExploredCells,
  getExplorationSummary,
  listExploredCellIds,
} from './exploration.service.js';

export const explorationRoutes = [
  defineRoute(
    {
      operationId: 'addExploredCells',
      summary: 'Record a batch of explored cells; known cells are ignored',
      method: 'post',
      path: '/me/explored-cells',
      access: 'member',
      body: addExploredCellsSchema,
      responses: { 200: explorationGainSchema },
    },
    async ({ context, user, body }) => ({
      status: 200,
      body: await addExploredCells(context, user, body),
    }),
  ),
  defineRoute(
    {
      operationId: 'getExploredCells',
      summary: "Get the ids of all of the user's explored cells",
      method: 'get',
      path: '/me/explored-cells',
      access: 'account',
      responses: { 200: exploredCellsSchema },
    },
    async ({ context, user }) => ({
      status: 200,
      body: { cellIds: await listExploredCellIds(context, user) },
    }),
  ),
  defineRoute(
    {
      operationId: 'eraseExploredCells',
      summary: "Erase the user's explored cells; XP and achievements stay",
      method: 'delete',
      path: '/me/explored-cells',
      access: 'account',
      responses: { 204: null },
    },
    async ({ context, user }) => {
      await eraseExploredCells(context, user);
      return { status: 204 };
    },
  ),
  defineRoute(
    {
      operationId: 'getExplorationSummary',
      summary: 'Get the totals and achievements of My World',
      method: 'get',
      path: '/me/exploration',
      access: 'account',
      responses: { 200: explorationSummarySchema },
    },
    async ({ context, user }) => ({
      status: 200,
      body: await getExplorationSummary(context, user),
    }),
  ),
];
