import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space, TOUCH_TARGET } from '@/styles';
import { Cell } from './Cell';
import type { Keyed, RowsProps } from './table-props';

function RowCard<T>({ row, columns, onOpen, actions, actionsWidth }: RowsProps<T> & { row: T }): ReactNode {
  const [first, ...rest] = columns.map(({ title, cell }) => ({ title, content: cell(row) }));
  const facts = rest.filter(({ content }) => content || content === 0);
  const buttons = actions?.(row);
  const isOneIcon = actionsWidth === TOUCH_TARGET;
  const heading = (
    <Column fill>
      <Cell strong>{first?.content}</Cell>
    </Column>
  );
  return (
    <Card>
      <Row gap="xs">
        {onOpen ? (
          <Touchable onPress={() => onOpen(row)} style={styles.opener}>
            {heading}
            {!isOneIcon && <Icon name="chevron-right" />}
          </Touchable>
        ) : (
          heading
        )}
        {isOneIcon && buttons}
      </Row>
      <Grid min={110} most={2}>
        {facts.map(({ title, content }) => (
          <Column key={title} gap="xs">
            <Text variant="caption" quiet>
              {title}
            </Text>
            <Cell>{content}</Cell>
          </Column>
        ))}
      </Grid>
      {!isOneIcon && buttons && (
        <Row wrap gap="sm" justify="flex-end">
          {buttons}
        </Row>
      )}
    </Card>
  );
}

/** A table's rows as a phone shows them. */
export function TableCards<T extends Keyed>({
  label,
  rows,
  ...card
}: RowsProps<T> & { label: string; rows: T[] }): ReactNode {
  return (
    <Column role="list" aria-label={label}>
      {rows.map((row) => (
        <View key={row.id} role="listitem">
          <RowCard row={row} {...card} />
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.field,
  },
});
