import * as z from 'zod';

import { MAX_DURATION_MIN, MAX_PHOTOS_PER_JOB } from '@/constants/limits';

import {
  addressSchema,
  amountSchema,
  dateTimeSchema,
  idSchema,
  imageNameSchema,
  notesSchema,
  optionalIdSchema,
  pricingSchema,
  reminderLeadSchema,
  shortTextSchema,
  taxRateSchema,
} from './fields';

const jobPhotoSchema = z.object({
  imageUri: imageNameSchema,
  stage: z.enum(['before', 'after']),
});
export type JobPhoto = z.infer<typeof jobPhotoSchema>;

export const SERIES_INTERVALS = ['weekly', 'biweekly', 'monthly'] as const;
export type SeriesInterval = (typeof SERIES_INTERVALS)[number];

export const jobSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  quoteId: optionalIdSchema,
  address: addressSchema,
  start: dateTimeSchema,
  durationMin: z.int().positive().max(MAX_DURATION_MIN),
  truckId: optionalIdSchema,
  crewIds: z.array(idSchema),
  lines: pricingSchema.shape.lines,
  status: z.enum(['scheduled', 'in_progress', 'completed', 'cancelled']),
  reminderLeadMin: reminderLeadSchema,
  notificationId: z.string().nullable(),
  invoiceId: optionalIdSchema,
  discount: amountSchema.default(0),
  taxRatePct: taxRateSchema.default(0),
  taxExempt: z.boolean().default(false),
  /** For the crew only; never printed for the customer. */
  notes: notesSchema.default(''),
  poNumber: shortTextSchema.default(''),
  /** The crew arrives within this many minutes after start. Zero means exactly at start. */
  arrivalWindowMin: z.int().min(0).max(MAX_DURATION_MIN).default(0),
  /** Shared by the visits of one repeating job. */
  seriesId: optionalIdSchema.default(null),
  /** Present when seriesId is set. */
  seriesInterval: z.enum(SERIES_INTERVALS).optional(),
  photos: z.array(jobPhotoSchema).max(MAX_PHOTOS_PER_JOB).default([]),
  printsPhotos: z.boolean().default(false),
});
export type Job = z.infer<typeof jobSchema>;
export type JobStatus = Job['status'];
