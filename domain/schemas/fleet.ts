import * as z from 'zod';

import { dateSchema, idSchema, nameSchema, shortTextSchema } from './fields';

export const crewMemberSchema = z.object({
  id: idSchema,
  name: nameSchema,
  role: shortTextSchema,
  phone: shortTextSchema,
  active: z.boolean(),
});
export type CrewMember = z.infer<typeof crewMemberSchema>;

export const truckSchema = z.object({
  id: idSchema,
  name: nameSchema,
  plate: shortTextSchema,
  /** Zero means that the capacity is unknown. */
  capacityYd3: z.number().min(0).max(999),
  active: z.boolean(),
  registrationDueDate: dateSchema.nullable().default(null),
  insuranceDueDate: dateSchema.nullable().default(null),
});
export type Truck = z.infer<typeof truckSchema>;
