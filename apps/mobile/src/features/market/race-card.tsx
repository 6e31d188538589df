import type { RaceCard } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { space } from '../../ui/theme.ts';
import { Caption } from './caption.tsx';

const styles = StyleSheet.create({
  cloth: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 0 },
  silks: { width: 18, height: 16 },
});

/** "No. 3, drawn 7, ridden by A Rider" */
export function cardWords({ cloth, draw, jockey }: RaceCard): string {
  return [cloth && `No. ${cloth}`, draw && `drawn ${draw}`, jockey && `ridden by ${jockey}`].filter(Boolean).join(', ');
}

/** The silks, the cloth number and the draw in brackets, as a race card prints them. */
export function Cloth({ card: { silksUrl, cloth, draw } }: { card: RaceCard }): ReactElement {
  return (
    <View style={styles.cloth}>
      {silksUrl !== undefined && (
        <Image aria-hidden source={{ uri: silksUrl }} resizeMode="contain" style={styles.silks} />
      )}
      <Caption color="muted">
        <Caption strong>{cloth}</Caption>
        {draw !== undefined && ` (${draw})`}
      </Caption>
    </View>
  );
}
