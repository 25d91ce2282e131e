import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET, radius, space, themedStyles } from '../../theme';
import { Icon, Text, Touchable, type OptionValue, type PickerProps } from '../ui';

/** Short labels get equal buttons, two or three to a line. */
function leastContentWidth(optionCount: number): number {
  if (optionCount === 2 || optionCount === 4) return 112;
  return optionCount === 3 ? 64 : 76;
}

export function Choices<Value extends OptionValue>(props: PickerProps<Value>): ReactElement {
  const styles = useStyles();
  const minWidth = leastContentWidth(props.options.length);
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
            style={[styles.choice, selected && styles.selected]}
          >
            <View style={[styles.content, { minWidth }]}>
              {icon && <Icon name={icon} size={16} color={selected ? 'onSolid' : 'muted'} />}
              <Text variant="label" color={selected ? 'onSolid' : 'ink'} center style={styles.label}>
                {label}
              </Text>
            </View>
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
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
}));
