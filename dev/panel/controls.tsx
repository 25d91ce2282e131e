import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';
import { palette } from './palette';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Note({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text selectable style={styles.note}>
      {children}
    </Text>
  );
}

interface ActionProps {
  label: string;
  onPress(): unknown;
}

export function Action({ label, onPress }: ActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

interface ValueProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): unknown;
}

export function Toggle({ label, value, onChange }: ValueProps<boolean>): ReactElement {
  return (
    <View style={styles.toggle}>
      <Text style={styles.text}>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={(on) => void onChange(on)} />
    </View>
  );
}

interface ChoiceProps<Value> extends ValueProps<Value> {
  options: readonly Value[];
}

export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <>
      <Note>{label}</Note>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={({ pressed }) => [
              styles.button,
              option === value && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            <Text style={styles.text}>{option}</Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingVertical: 14, borderTopWidth: 1, borderColor: palette.control },
  title: { color: palette.highlight, fontSize: 12, fontWeight: '800', textTransform: 'uppercase' },
  text: { color: palette.text, fontSize: 14, fontWeight: '600' },
  note: { color: palette.muted, fontSize: 13, lineHeight: 18 },
  toggle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 44 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    minHeight: 44,
    minWidth: 44,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: palette.control,
  },
  chosen: { backgroundColor: palette.chosen },
  pressed: { opacity: 0.7 },
});
