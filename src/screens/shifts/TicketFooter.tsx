import type { Ticket } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { ChoiceSheet } from '@/components/organisms/SelectField';
import { useTicketSharing } from '@/hooks/useTicketSharing';

/** Share, print and Done, under a close or a day summary. */
export function TicketFooter({ ticket, fileName }: { ticket: Ticket; fileName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharing = useTicketSharing(ticket, fileName);
  const [isSharing, setIsSharing] = useState(false);

  function shareTicket(action: 'shareText' | 'sharePdf'): void {
    setIsSharing(false);
    void sharing[action]();
  }

  return (
    <Row>
      <IconButton
        size="large"
        variant="secondary"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => setIsSharing(true)}
      />
      <IconButton
        size="large"
        variant="secondary"
        icon="printer-outline"
        label={t('common.print')}
        onPress={sharing.printTicket}
      />
      <Button fill label={t('common.done')} onPress={() => navigation.goBack()} />
      {isSharing && (
        <ChoiceSheet
          title={t('common.share')}
          choices={(['shareText', 'sharePdf'] as const).map((value) => ({
            value,
            label: t(`payment.receipt.${value}`),
          }))}
          onSelect={shareTicket}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Row>
  );
}
