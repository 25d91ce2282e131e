import type { Spending } from '@odomark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { CATEGORY_LOOKS, radius, space, themedStyles, useTheme } from '../../theme';
import { Card, IconTile, Text } from '../ui';

interface CategoryBarsProps {
  spending: Spending;
}

export function CategoryBars({ spending }: CategoryBarsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Card>
      {spending.byCategory.map(({ category, amount }) => {
        const { icon, tone } = CATEGORY_LOOKS[category];
        const share = (Number(amount) / Number(spending.amount)) * 100;
        return (
          <View key={category} accessible style={styles.row}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.bar}>
              <View style={styles.labels}>
                <Text variant="small">{t(`common.expenseCategory.${category}`)}</Text>
                <Text variant="label">{format.money(amount, spending.currency)}</Text>
              </View>
              <View style={styles.track}>
                <View style={[styles.share, { width: `${share}%`, backgroundColor: tones[tone].solid }]} />
              </View>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const BAR_HEIGHT = 10;

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { flex: 1, gap: space.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  track: { borderRadius: radius.pill, backgroundColor: colors.fill },
  share: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.pill },
}));
