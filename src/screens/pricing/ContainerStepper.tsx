import { ONE_UNIT } from '@marchante/domain';
import { useState } from 'react';

import { Stepper } from '@/components/molecules/Stepper';
import { QuantitySheet } from '@/components/organisms/KeypadSheet';
import { useTranslation } from '@/i18n/useTranslation';

const MAX_CONTAINER_COUNT = 9999;

interface ContainerStepperProps {
  label: string;
  count: number;
  onChange(count: number): void;
}

/** Counts empty containers, one at a time or on a keypad. */
export function ContainerStepper({ label, count, onChange }: ContainerStepperProps) {
  const { t } = useTranslation();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);

  function changeCount(newCount: number): void {
    setIsKeypadOpen(false);
    onChange(Math.min(Math.max(newCount, 0), MAX_CONTAINER_COUNT));
  }

  return (
    <>
      <Stepper
        label={label}
        value={String(count)}
        onStep={(step) => changeCount(count + step)}
        onPressValue={() => setIsKeypadOpen(true)}
      />
      {isKeypadOpen && (
        <QuantitySheet
          allowsZero
          unit="piece"
          title={label}
          confirmLabel={t('common.done')}
          onConfirm={(quantityMilli) => changeCount(quantityMilli / ONE_UNIT)}
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </>
  );
}
