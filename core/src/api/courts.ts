import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, idParams, numeric, pageOf, pageQuery, searchText } from './fields';

export const SURFACES = ['indoor', 'outdoor'] as const;
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** `LAT,LNG` in a query. */
export const near = z
  .string()
  .regex(/^[^,]+,[^,]+$/, 'Near must be a latitude and a longitude, like 40.73,-74.')
  .transform((value): { latitude: unknown; longitude: unknown } => {
    const [lat, lng] = value.split(',');
    return { latitude: lat, longitude: lng };
  })
  .pipe(z.object({ latitude: numeric(latitude), longitude: numeric(longitude) }))
  .transform((point) => ({ lat: point.latitude, lng: point.longitude }));

export const courtSchema = z.object({
  id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  city: z.string().nullable(),
  surface: z.enum(SURFACES),
  source: z.enum(['app', 'osm', 'mapsearch', 'request']),
  osmId: z.string().nullable(),
  status: z.enum(['pending', 'active', 'rejected']),
  kingUserId: id.nullable(),
  kingSince: z.string().nullable(),
  distanceM: z.number().nullable(),
});
export type Court = z.infer<typeof courtSchema>;

export const getNearbyCourts = endpoint({
  method: 'GET',
  path: '/courts',
  summary: 'Active courts, nearest first',
  topics: ['courts'],
  query: pageQuery().extend({ near, surface: z.enum(SURFACES).optional() }),
  reply: pageOf(courtSchema),
});

export const searchCourts = endpoint({
  method: 'GET',
  path: '/courts/search',
  summary: 'Courts and pending requests by name, park, street or city',
  topics: ['courts'],
  query: pageQuery(20).extend({
    q: searchText,
    near: near.optional(),
    surface: z.enum(SURFACES).optional(),
  }),
  reply: pageOf(courtSchema),
});

export const getCourt = endpoint({
  method: 'GET',
  path: '/courts/:id',
  summary: "One court. A merged court's id gives the court it became",
  topics: ['courts'],
  params: idParams,
  reply: courtSchema,
});
