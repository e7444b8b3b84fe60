import type { ReactElement } from 'react';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

export function PageHeading({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
    </Column>
  );
}
