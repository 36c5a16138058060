import { z } from 'zod';

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema });

/** The body of every response with a status of 400 or more. */
export interface ErrorResponse {
  message: string;
}
