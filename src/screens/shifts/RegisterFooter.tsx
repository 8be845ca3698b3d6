import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

const MOVEMENT_BUTTONS = [
  { direction: 'in', icon: 'cash-plus' },
  { direction: 'out', icon: 'cash-minus' },
] as const;

/** The actions of an open shift. They are pinned, so that no list above pushes them off the screen. */
export function RegisterFooter({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayMoveCash = usePermission('moveCash');
  return (
    <Row wrap align="stretch">
      {mayMoveCash &&
        MOVEMENT_BUTTONS.map(({ direction, icon }) => (
          <Button
            key={direction}
            fill
            size="compact"
            variant="secondary"
            icon={icon}
            label={t(`shifts.movement.${direction}.action`)}
            onPress={() => navigation.navigate('CashMovement', { shiftId, direction })}
          />
        ))}
      <View style={styles.mainAction}>
        <Button
          label={t('shifts.startClose')}
          onPress={() => navigation.navigate('CloseShift', { shiftId })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ mainAction: { flexGrow: 1 } });
