import { z } from 'zod';

import { idSchema } from '../core/fieldSchemas';
import type { CallableTable } from '../definitions/callable';
import { jpegBase64Schema } from '../shapes/photos';

export const catalogCallables = {
  /** An id that already has a photo keeps it, so the request can be repeated. */
  savePhoto: {
    access: { permission: 'editCatalog' },
    input: z.object({ photoId: idSchema, jpegBase64: jpegBase64Schema }),
    output: z.object({}),
  },
  /** Does nothing while a product has the photo. */
  deleteUnusedPhoto: {
    access: { permission: 'editCatalog' },
    input: z.object({ photoId: idSchema }),
    output: z.object({}),
  },
} satisfies CallableTable;
