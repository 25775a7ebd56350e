import { createIdSchema } from '@wiama/common/schemas/fields.js';
import { date, object } from 'yup';

/** The cursor of a list that is ordered by a timestamp and then by an id. */
export const timeSortKeySchema = object({
  time: date().required().min(new Date(0)),
  id: createIdSchema().required(),
});
