import { getPictogramSvg, type Pictogram } from '@marchante/domain';
import { memo } from 'react';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

/** A recycled list cell changes its pictogram on every scroll, so each SVG is parsed once. */
const syntaxTrees = new Map<Pictogram, JsxAST | null>();

function getSyntaxTree(pictogram: Pictogram): JsxAST | null {
  const syntaxTree = syntaxTrees.get(pictogram) ?? parse(getPictogramSvg(pictogram));
  syntaxTrees.set(pictogram, syntaxTree);
  return syntaxTree;
}

interface PictogramImageProps {
  pictogram: Pictogram;
  size: number;
}

export const PictogramImage = memo(function PictogramImage({
  pictogram,
  size,
}: PictogramImageProps) {
  return (
    <SvgAst
      ast={getSyntaxTree(pictogram)}
      override={{ width: size, height: size, testID: `pictogram-${pictogram}` }}
    />
  );
});
