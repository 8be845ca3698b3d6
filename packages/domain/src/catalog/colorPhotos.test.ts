import { getColorPhotoId, movePhotosToColors } from './colorPhotos';

function getPhotoIdsAfterChange(previousColors, colors) {
  const colorPhotos = [{ color: previousColors[0] ?? '', photoId: 'photo' }];
  const values = { hasVariants: true, colors: previousColors, colorPhotos };
  return colors.map((color) => getColorPhotoId(movePhotosToColors(values, colors), color));
}

test('a photo from before the colours goes only to the first colour', () => {
  expect(getPhotoIdsAfterChange([], ['Negro', 'Blanco'])).toEqual(['photo', null]);
});

test('a renamed colour keeps its photo', () => {
  expect(getPhotoIdsAfterChange(['Negro', 'Blanco'], ['Azul', 'Blanco'])).toEqual(['photo', null]);
});

test("a removed colour's photo goes to no other colour", () => {
  expect(getPhotoIdsAfterChange(['Negro', 'Blanco'], ['Blanco'])).toEqual([null]);
});
