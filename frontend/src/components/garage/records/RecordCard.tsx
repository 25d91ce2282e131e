import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePending } from '../../../store/entries';
import { space, type IconName, type Tone } from '../../../theme';
import { Card, IconTile, PendingMark, Text, Touchable } from '../../ui';

interface RecordCardProps {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Beside the title: an amount or a state. */
  figure?: ReactNode;
  /** Tags beneath the subtitle. */
  marks?: ReactElement | false;
  /** Controls of its own, outside the part that opens the record. */
  footer?: ReactNode;
  onOpen(): void;
  children?: ReactNode;
}

export function RecordCard({
  id,
  icon,
  tone,
  title,
  subtitle,
  marks,
  ...props
}: RecordCardProps): ReactElement {
  const pending = usePending(id);
  return (
    <Card padded={false}>
      <Touchable onPress={props.onOpen} style={styles.body}>
        <View style={styles.summary}>
          <IconTile icon={icon} tone={tone} size={40} />
          <View style={styles.words}>
            <View style={styles.titleLine}>
              <Text variant="subheading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {props.figure}
            </View>
            {subtitle !== '' && (
              <Text variant="small" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
            {(marks || pending) && (
              <View style={styles.marks}>
                {marks}
                {pending && <PendingMark />}
              </View>
            )}
          </View>
        </View>
        {props.children}
      </Touchable>
      {props.footer ? <View style={styles.footer}>{props.footer}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, padding: space.md },
  summary: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  // A wide figure drops beneath the title before it would break a word in two.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.sm },
  title: { flexGrow: 1, flexBasis: 124 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
  footer: { paddingHorizontal: space.md, paddingBottom: space.md },
});
