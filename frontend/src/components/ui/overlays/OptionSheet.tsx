import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { searchable } from '../../../format/searchable';
import { useT } from '../../../i18n';
import { radius, space, themedStyles } from '../../../theme';
import { Icon } from '../Icon';
import type { OptionValue } from '../option';
import { SearchBox } from '../SearchBox';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { OptionRequest } from './dialogs';
import { Sheet, type SheetControl } from './Sheet';

interface OptionSheetProps {
  sheet: SheetControl;
  request: OptionRequest<OptionValue>;
  onChoose(value: OptionValue): void;
}

const MOST_WITHOUT_SEARCH = 14;

export function OptionSheet({ sheet, request, onChoose }: OptionSheetProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const [query, setQuery] = useState('');
  const { title, message, options } = request;
  const isChoice = request.value !== undefined;
  const sought = searchable(query.trim());
  const found = options.filter(({ label, hint = '' }) => searchable(`${label} ${hint}`).includes(sought));
  const search = options.length > MOST_WITHOUT_SEARCH && (
    <SearchBox label={t('common.search')} value={query} onChange={setQuery} />
  );

  return (
    <Sheet {...sheet} title={title} search={search}>
      {message ? <Text color="muted">{message}</Text> : null}
      <View role={isChoice ? 'radiogroup' : undefined} style={styles.list}>
        {found.map(({ value, label, icon, hint, destructive }) => {
          const selected = value === request.value;
          const color = destructive ? 'red' : selected ? 'brand' : 'ink';
          return (
            <Touchable
              key={value}
              role={isChoice ? 'radio' : 'button'}
              aria-checked={isChoice ? selected : undefined}
              onPress={() => onChoose(value)}
              style={[styles.option, selected && styles.selected]}
            >
              {icon && <Icon name={icon} color={color} />}
              <View style={styles.words}>
                <Text variant="bodyStrong" color={color}>
                  {label}
                </Text>
                {hint ? (
                  <Text variant="small" color="muted">
                    {hint}
                  </Text>
                ) : null}
              </View>
              {selected && <Icon name="checkmark" color="brand" />}
            </Touchable>
          );
        })}
      </View>
      {found.length === 0 && (
        <Text color="muted" center>
          {t('common.form.noMatch')}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  list: { marginHorizontal: -space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: tones.brand.fill },
  words: { flex: 1 },
}));
