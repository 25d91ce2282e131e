import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Billing, StoreProduct } from '../../device/billing';
import { useT } from '../../i18n';
import { radius, space, themedStyles } from '../../theme';
import { Banner, Button, Icon, Section, SkeletonList, Text, Touchable } from '../ui';

interface OfferProps {
  billing: Billing;
  onBuy(productId: string): Promise<void>;
}

export function Offer({ billing, onBuy }: OfferProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const [chosenId, setChosenId] = useState<string>();

  useEffect(() => {
    if (products === null) billing.listProducts().then(setProducts, () => setProducts([]));
  }, [billing, products]);

  if (products === null) return <SkeletonList count={2} />;
  const chosen = products.find(({ id }) => id === chosenId) ?? products[0];
  if (!chosen) {
    return (
      <Banner
        message={t('subscription.noProducts')}
        action={{ label: t('common.retry'), onPress: () => setProducts(null) }}
      />
    );
  }

  return (
    <Section title={t('common.plan.gtr')}>
      <View role="radiogroup" aria-label={t('subscription.period')} style={styles.products}>
        {products.map(({ id, price, period }) => {
          const selected = id === chosen.id;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={selected}
              onPress={() => setChosenId(id)}
              style={[styles.product, selected && styles.selected]}
            >
              <View style={styles.period}>
                <Text variant="label" color={selected ? 'brand' : 'muted'}>
                  {t(`subscription.periodName.${period}`)}
                </Text>
                <Icon
                  name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={selected ? 'brand' : 'muted'}
                />
              </View>
              <Text variant="figureLarge">{price}</Text>
              <Text variant="caption" color="muted">
                {t(`subscription.per.${period}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Button label={t('subscription.buy')} size="large" onPress={() => onBuy(chosen.id)} />
      <Text variant="caption" color="muted" center>
        {t('subscription.renewal', { price: chosen.price, per: t(`subscription.per.${chosen.period}`) })}
      </Text>
    </Section>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  products: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  product: {
    flexGrow: 1,
    minWidth: '45%',
    padding: space.md,
    borderRadius: radius.large,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.brand.solid, backgroundColor: tones.brand.fill },
  period: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
