import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Text as Span, StyleSheet } from 'react-native';
import type { MarkupNode } from '@domain/documents/markup';
import { useTypesetter } from '@/lib/documents/load-typesetter';
import { colors, fonts, space } from '@/styles';
import italicFile from '../../assets/fonts/PlusJakartaSans-Italic.ttf';
import { Column, Row } from './Stack';
import { Loaded } from './state/Loaded';
import { Text } from './Text';

const ITALIC = 'JakartaItalic';

function Emphasis({ children }: { children: ReactNode }): ReactNode {
  const [loaded] = useFonts({ [ITALIC]: italicFile });
  return <Span style={loaded && styles.italic}>{children}</Span>;
}

function draw(node: MarkupNode, place: number): ReactNode {
  if (typeof node === 'string') return node;
  const children = node.children.map(draw);
  switch (node.tag) {
    case 'h3':
    case 'h4':
      return (
        <Text
          key={place}
          variant={node.tag === 'h3' ? 'section' : 'item'}
          heading={node.tag === 'h3' ? 2 : 3}
          style={place > 0 && styles.heading}
        >
          {children}
        </Text>
      );
    case 'ul':
    case 'ol':
      return (
        <Column key={place} role="list" gap="sm">
          {children}
        </Column>
      );
    case 'li':
      return (
        <Row key={place} role="listitem" align="flex-start" gap="sm">
          <Text strong center color={colors.teal} style={[styles.body, styles.marker]}>
            {node.number ? `${node.number}.` : '•'}
          </Text>
          <Column fill gap="sm">
            {children}
          </Column>
        </Row>
      );
    case 'strong':
      return (
        <Span key={place} style={styles.bold}>
          {children}
        </Span>
      );
    case 'em':
      return <Emphasis key={place}>{children}</Emphasis>;
    default:
      return (
        <Text key={place} selectable style={styles.body}>
          {children}
        </Text>
      );
  }
}

/** Draws simple markup: headings, bold, italic and lists. Anything else stays as it was typed. */
export function Markup({ text }: { text: string }): ReactNode {
  return (
    <Loaded query={useTypesetter()} rows={2}>
      {({ markupTree }) => <Column>{markupTree(text).map(draw)}</Column>}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  body: { fontSize: 16, lineHeight: 25 },
  heading: { marginTop: space.sm },
  marker: { minWidth: 20, flexShrink: 0 },
  bold: { fontFamily: fonts.semibold },
  italic: { fontFamily: ITALIC },
});
