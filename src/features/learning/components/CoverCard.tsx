import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/styles';
import { Cover } from './Cover';

type Props = {
  coverUrl: string | null;
  icon: IconName;
  eyebrow: string;
  title: string;
  onPress: () => void;
  /** Sits at the foot, level with its neighbours in a grid. */
  children: ReactNode;
};

export function CoverCard({ coverUrl, icon, eyebrow, title, onPress, children }: Props): ReactNode {
  return (
    <Card onPress={onPress} gap="xs" style={styles.card}>
      <Cover url={coverUrl} icon={icon} />
      <Column justify="space-between" style={styles.words}>
        <View>
          <Text variant="caption" quiet>
            {eyebrow}
          </Text>
          <Text variant="item" numberOfLines={3}>
            {title}
          </Text>
        </View>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.sm },
  words: { flexGrow: 1, padding: space.sm },
});
