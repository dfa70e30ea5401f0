import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space, TOUCH_TARGET } from '@/styles';
import { Cell } from './Cell';
import type { Keyed, RowsProps, TableColumn } from './table-props';

const ARROWS = { ascending: 'arrow-up', descending: 'arrow-down', none: 'unfold-more-horizontal' } as const;

type Sorting = { sort?: string; onSort: (sort: string) => void };

const cellStyle = <T,>({ flex = 1, numeric }: TableColumn<T>): StyleProp<ViewStyle> => [
  styles.cell,
  { flex },
  numeric && styles.numeric,
];

function Heading<T>({ column, sort, onSort }: Sorting & { column: TableColumn<T> }): ReactNode {
  const key = column.sort;
  const isSorted = key !== undefined && sort?.replace(/^-/, '') === key;
  const direction = sort === key ? 'ascending' : 'descending';
  const color = isSorted ? colors.teal : colors.quiet;
  const title = (
    <Text variant="caption" strong color={color}>
      {column.title}
    </Text>
  );
  return (
    <View role="columnheader" aria-sort={isSorted ? direction : undefined} style={cellStyle(column)}>
      {key ? (
        <Touchable onPress={() => onSort(sort === key ? `-${key}` : key)} style={styles.sorter}>
          {title}
          <Icon
            name={ARROWS[isSorted ? direction : 'none']}
            size={16}
            color={isSorted ? color : colors.outline}
          />
        </Touchable>
      ) : (
        title
      )}
    </View>
  );
}

function BodyRow<T>({ row, columns, onOpen, actions, actionsWidth }: RowsProps<T> & { row: T }): ReactNode {
  const [hovered, setHovered] = useState(false);
  const open = onOpen && (() => onOpen(row));
  return (
    // The mouse may press anywhere on the row. The keyboard's way in is the button in its first cell.
    <Pressable
      role="row"
      tabIndex={-1}
      onPress={open}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={[styles.row, styles.bodyRow, open ? hovered && styles.hovered : styles.still]}
    >
      {columns.map((column, place) => {
        const content = <Cell strong={place === 0}>{column.cell(row)}</Cell>;
        return (
          <View key={column.title} role={place === 0 ? 'rowheader' : 'cell'} style={cellStyle(column)}>
            {place === 0 && open ? (
              <Touchable onPress={open} style={styles.opener} hoverStyle={null}>
                {content}
              </Touchable>
            ) : (
              content
            )}
          </View>
        );
      })}
      {actions && (
        <Row role="cell" gap="sm" justify="flex-end" wrap style={{ width: actionsWidth }}>
          {actions(row)}
        </Row>
      )}
    </Pressable>
  );
}

type Props<T> = RowsProps<T> & Sorting & { label: string; rows: T[] };

export function TableGrid<T extends Keyed>({
  label,
  rows,
  sort,
  onSort,
  actionsWidth = 120,
  ...body
}: Props<T>): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <Card style={styles.card}>
      <View role="table" aria-label={label}>
        <View role="row" style={[styles.row, styles.head]}>
          {body.columns.map((column) => (
            <Heading key={column.title} column={column} sort={sort} onSort={onSort} />
          ))}
          {body.actions && (
            <View role="columnheader" style={[styles.end, { width: actionsWidth }]}>
              <Text variant="caption" strong quiet style={styles.actionsTitle}>
                {t('table.actions')}
              </Text>
            </View>
          )}
        </View>
        {rows.map((row) => (
          <BodyRow key={row.id} row={row} actionsWidth={actionsWidth} {...body} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.xl },
  head: { minHeight: 48 },
  bodyRow: { minHeight: 60, paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  hovered: { backgroundColor: colors.tealMist },
  still: { cursor: 'auto' },
  cell: { minWidth: 0 },
  numeric: { alignItems: 'flex-end', paddingRight: space.md },
  actionsTitle: { minWidth: 52, textAlign: 'right' },
  end: { alignItems: 'flex-end' },
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
  },
  opener: { justifyContent: 'center', minHeight: TOUCH_TARGET, borderRadius: radius.field },
});
