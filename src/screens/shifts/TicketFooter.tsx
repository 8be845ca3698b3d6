import type { Ticket } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { useTicketSharing } from '@/hooks/useTicketSharing';
import { useTranslation } from '@/i18n/useTranslation';

import { ShareTicketSheet } from '../shared/ShareTicketSheet';

interface TicketFooterProps {
  ticket: Ticket;
  fileName: string;
  /** Replaces Done. */
  action?: { label: string; onPress(): void };
}

/** Share, print and Done, under a close or a day summary. */
export function TicketFooter({ ticket, fileName, action }: TicketFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { printTicket, isPrinting } = useTicketSharing(ticket, fileName);
  const [isSharing, setIsSharing] = useState(false);
  const doneAction = { label: t('common.done'), onPress: () => navigation.goBack() };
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
        disabled={isPrinting}
        onPress={printTicket}
      />
      <Button fill {...(action ?? doneAction)} />
      {isSharing && (
        <ShareTicketSheet ticket={ticket} fileName={fileName} onClose={() => setIsSharing(false)} />
      )}
    </Row>
  );
}
