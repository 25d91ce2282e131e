import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type IconName, type Tone } from '../../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface FigureTileProps {
  label: string;
  value: string;
  unit?: string;
  icon?: IconName;
  tone?: Tone;
  note?: string;
}

export function FigureTile({
  label,
  value,
  unit,
  icon,
  tone = 'brand',
  note,
}: FigureTileProps): ReactElement {
  return (
    <Card edge={tone} style={styles.tile}>
      <View accessible style={styles.content}>
        <View style={styles.heading}>
          {icon && <IconTile icon={icon} tone={tone} size={28} />}
          <Text variant="caption" color="muted" style={styles.label}>
            {label}
          </Text>
        </View>
        <Text variant="figure">
          {value}
          {unit ? <Text nested variant="caption" color="muted">{` ${unit}`}</Text> : null}
        </Text>
        {note ? (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, flexBasis: '40%', padding: space.md },
  content: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
