import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';

export function DeletionConsequences({ consequences }: { consequences: string[] }) {
  return (
    <Card>
      {consequences.map((consequence) => (
        <Row key={consequence} align="flex-start">
          <Icon name="close-circle-outline" size={20} color="danger" />
          <Text fill>{consequence}</Text>
        </Row>
      ))}
    </Card>
  );
}
