import { LABEL_ACCESS } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import type { LabelSource } from '@/hooks/labels/useLabelSelection';
import { useFeature, usePermission } from '@/hooks/useAccess';

/** Opens Etiquetas with `source` selected. Renders nothing for a member or a plan that cannot print labels. */
export function LabelsLink({ title, source }: { title: string; source: LabelSource }) {
  const navigation = useNavigation();
  const isPermitted = usePermission(LABEL_ACCESS.permission);
  const { isIncluded } = useFeature(LABEL_ACCESS.feature);
  if (!isPermitted || !isIncluded) return null;
  return (
    <RowGroup>
      <ListRow
        hasChevron
        title={title}
        leading={<IconTile icon="barcode" />}
        onPress={() => navigation.navigate('Labels', source)}
      />
    </RowGroup>
  );
}
