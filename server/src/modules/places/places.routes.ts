import { z } from 'zod';
import { defineRoute, toCreationReply } from '../../http/route.js';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  pointQuerySchema,
} from '../../http/schemas.js';
import { buildSinglePage } from '../../utils/pagination.js';
import { pinSchema } from '../pins/pins.schemas.js';
import {
  createPlaceSchema,
  duplicatePlacesQuerySchema,
  nearbyPlaceSchema,
  placeBoundsQuerySchema,
  placeSchema,
  placeSummarySchema,
} from './places.schemas.js';
import {
  createPlace,
  getNearestPlace,
  getPlace,
  listDuplicatePlaces,
  listPlaceMarkers,
  listPlacePins,
} from './places.service.js';

// The literal paths precede `/places/{id}`, which would match them too.
export const placeRoutes = [
  defineRoute(
    {
      operationId: 'listPlaces',
      summary: 'List the most active places in a bounding box',
      method: 'get',
      path: '/places',
      access: 'public',
      query: placeBoundsQuerySchema,
      responses: { 200: createPageSchema(placeSummarySchema) },
    },
    async ({ context, query }) => ({
      status: 200,
      body: buildSinglePage(await listPlaceMarkers(context, query)),
    }),
  ),
  defineRoute(
    {
      operationId: 'getNearestPlace',
      summary: 'Get the place that a pin at a point would belong to',
      method: 'get',
      path: '/places/nearest',
      access: 'public',
      query: pointQuerySchema,
      responses: { 200: z.object({ place: z.union([nearbyPlaceSchema, z.null()]) }) },
    },
    async ({ context, query }) => ({
      status: 200,
      body: { place: await getNearestPlace(context, query) },
    }),
  ),
  defineRoute(
    {
      operationId: 'listDuplicatePlaces',
      summary: 'List the places that a new place would likely duplicate',
      method: 'get',
      path: '/places/duplicates',
      access: 'public',
      query: duplicatePlacesQuerySchema,
      responses: { 200: createPageSchema(nearbyPlaceSchema) },
    },
    async ({ context, query }) => ({
      status: 200,
      body: buildSinglePage(await listDuplicatePlaces(context, query)),
    }),
  ),
  defineRoute(
    {
      operationId: 'createPlace',
      summary: 'Add a place near the device',
      method: 'post',
      path: '/places',
      access: 'member',
      body: createPlaceSchema,
      responses: { 200: placeSchema, 201: placeSchema },
    },
    async ({ context, user, body }) => toCreationReply(await createPlace(context, user, body)),
  ),
  defineRoute(
    {
      operationId: 'getPlace',
      summary: 'Get a place',
      method: 'get',
      path: '/places/{id}',
      access: 'optional',
      params: idParamsSchema,
      responses: { 200: placeSchema },
    },
    async ({ context, user, params }) => ({
      status: 200,
      body: await getPlace(context, user, params.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'listPlacePins',
      summary: 'List the live pins around a place, newest first',
      method: 'get',
      path: '/places/{id}/pins',
      access: 'optional',
      params: idParamsSchema,
      query: pageQuerySchema,
      responses: { 200: createPageSchema(pinSchema) },
    },
    async ({ context, user, params, query }) => ({
      status: 200,
      body: await listPlacePins(context, user, params.id, query),
    }),
  ),
];
