import type { pictures as spanish } from '../es/pictures';

export const pictures: typeof spanish = {
  title: 'Picture',
  change: 'Change the picture',
  modelHint: 'Each color has its photo under Sizes and colors.',
  camera: 'Camera',
  gallery: 'Gallery',
  cameraTitle: 'Product photo',
  cameraDenied: 'Allow the camera to take the photo, or choose one from the gallery.',
  shutter: 'Take photo',
  removePhoto: 'Remove photo',
  search: 'Search drawings',
  noResults: 'No drawing has that name. Try another, or use a photo.',
  automatic: 'From the name',
  letters: 'Letters only',
  groups: {
    produce: 'Produce',
    food: 'Food',
    snacks: 'Drinks and sweets',
    home: 'Home',
    clothing: 'Clothes and shoes',
    hardware: 'Hardware',
  },
  colorPhotos: 'Photo of each color',
  photoOf: 'Photo in {{color}}',
  pending_one: '{{count}} photo uploads after the sales.',
  pending_other: '{{count}} photos upload after the sales.',
  signOut_one: '{{count}} photo is not uploaded yet and can be lost.',
  signOut_other: '{{count}} photos are not uploaded yet and can be lost.',
  errors: {
    photo_failed: 'That photo could not be used. Try another.',
  },
};
