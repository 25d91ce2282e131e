import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET, radius, space, themedStyles } from '../../theme';
import { Icon, Text, Touchable, type OptionValue, type PickerProps } from '../ui';

/** Buttons that share a line, and wrap where their labels need the room. */
export function Choices<Value extends OptionValue>(props: PickerProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.choices}>
      {props.options.map(({ value, label, icon }) => {
        const selected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={selected}
            onPress={() => props.onChange(value)}
            style={[
              styles.choice,
              [2, 4].includes(props.options.length) && styles.paired,
              selected && styles.selected,
            ]}
          >
            {icon && <Icon name={icon} size={16} color={selected ? 'onSolid' : 'muted'} />}
            <Text variant="label" color={selected ? 'onSolid' : 'ink'} center style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: '28%',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  paired: { minWidth: '45%' },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
}));
