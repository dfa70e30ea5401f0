import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { UploadKind } from '@domain/admin/uploads';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { serverUrl } from '@/lib/http';
import { colors, radius, space, TOUCH_TARGET } from '@/styles';

const ICONS = {
  picture: 'image-outline',
  document: 'file-document-outline',
  video: 'play-box-outline',
} as const;
const THUMBNAIL_SIZE = 56;

type Props = {
  kind: UploadKind;
  name: string;
  /** Undefined until the upload finishes. */
  url?: string;
  /** Replaces the name's second line while the file is pending. */
  status?: string;
  /** Reserves the width of the move buttons, so pending and uploaded rows wrap at the same width. */
  isSortable: boolean;
  children: ReactNode;
};

/** A pending or uploaded file. Both have the same height, so a finished upload causes no layout shift. */
export function FileRow({ kind, name, url, status, isSortable, children }: Props): ReactNode {
  return (
    <Row wrap gap="sm" justify="flex-end" style={styles.row}>
      {kind === 'picture' && url ? (
        <Image source={serverUrl(url)} accessibilityLabel="" contentFit="contain" style={styles.thumbnail} />
      ) : (
        <IconTile icon={ICONS[kind]} tone="brand" size={kind === 'picture' ? THUMBNAIL_SIZE : 44} />
      )}
      <Column fill gap="none" style={styles.name}>
        <Text strong numberOfLines={status ? 1 : 2}>
          {name}
        </Text>
        {status !== undefined && (
          <Text variant="caption" quiet>
            {status}
          </Text>
        )}
      </Column>
      <Row justify="flex-end" style={[styles.actions, isSortable && styles.sortableActions]}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.field,
    backgroundColor: colors.tealMist,
  },
  name: { minWidth: 120, paddingLeft: space.xs },
  actions: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  sortableActions: { width: 3 * TOUCH_TARGET },
});
