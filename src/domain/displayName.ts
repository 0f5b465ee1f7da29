import { z } from 'zod';

import { zUserUpdate } from '../services/api/generated/zod.gen';

const trimmedNameSchema = zUserUpdate.shape.displayName.unwrap();

export const displayNameSchema = z.string().trim().pipe(trimmedNameSchema);
export const maxDisplayNameLength = trimmedNameSchema.maxLength;
