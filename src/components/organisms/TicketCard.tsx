import type { Ticket } from '@marchante/domain';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { BarcodeImage } from '../atoms/BarcodeImage';
import { Card } from '../atoms/Card';
import { DashedDivider } from '../atoms/DashedDivider';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { ValueRow } from '../molecules/ValueRow';

export function TicketCard({ ticket }: { ticket: Ticket }) {
  return (
    <Card>
      <Row wrap justify="space-between" style={styles.header}>
        <Text variant="bodyStrong">{ticket.title}</Text>
        <Text variant="caption" color="secondary">
          {ticket.subtitle}
        </Text>
      </Row>
      {ticket.figure ? (
        <Text variant="title" align="center">
          {ticket.figure}
        </Text>
      ) : null}
      {ticket.sections.map((rows, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <DashedDivider />
          {rows.map((row, rowIndex) => (
            <ValueRow key={rowIndex} {...row} />
          ))}
        </Fragment>
      ))}
      {ticket.barcode && <BarcodeImage barcode={ticket.barcode} />}
      {ticket.footer ? (
        <Text variant="caption" color="secondary" align="center">
          {ticket.footer}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { rowGap: 0 } });
