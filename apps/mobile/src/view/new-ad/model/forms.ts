import { adInputSchema } from '@qamariya/contracts/ads';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export const contentSchema = adInputSchema.pick({ imageRef: true, title: true, target: true });
export type AdContent = z.output<typeof contentSchema>;
export type ContentForm = UseFormReturn<z.input<typeof contentSchema>, unknown, AdContent>;

export type AdSchedule = Pick<z.output<typeof adInputSchema>, 'start' | 'end' | 'audience'>;
