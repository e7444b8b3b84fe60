import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Card, Column, Separator } from './Layout';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.note}>
      {children}
    </Text>
  );
}

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows on one card, with separators between them. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card isFlush>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Separator inset={SPACING.lg} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
