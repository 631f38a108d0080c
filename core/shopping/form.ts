import * as z from 'zod';

import { amountField } from '../quantity/typed';
import { CATEGORIES, UNITS } from '../recipe/vocabulary';

export const MAX_ITEM_NAME = 200;

export const itemFormSchema = z.object({
  name: z.string().trim().min(1, 'اسم الغرض مطلوب').max(MAX_ITEM_NAME, 'الاسم أطول من اللازم'),
  amount: amountField,
  unit: z.enum(UNITS),
  category: z.enum(CATEGORIES),
});
export type ItemForm = z.input<typeof itemFormSchema>;
export type ItemValues = z.output<typeof itemFormSchema>;
