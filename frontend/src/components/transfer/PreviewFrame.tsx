import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../../i18n';
import { space, themedStyles } from '../../theme';
import { FormSection } from '../form';
import { IconButton, Row, RowGroup, Screen, Text } from '../ui';
import { ImportProgress } from './ImportProgress';
import type { ImportFlow } from './useImportFlow';

/** What the previews of a table and of tracks both take. */
export interface PreviewProps {
  flow: ImportFlow;
  fileName: string;
  /** The vehicle from which Import was opened. */
  vehicleId: string | undefined;
}

interface PreviewFrameProps<Item> extends Omit<PreviewProps, 'vehicleId'> {
  sourceName: string;
  leftOut: readonly Item[];
  describe(item: Item): { where: string; reason: string };
  footer: ReactNode;
  children: ReactNode;
}

/** The file, the preview's own parts, and then all that is left out, which can be thousands of rows. */
export function PreviewFrame<Item>(props: PreviewFrameProps<Item>): ReactElement {
  const { flow, fileName, sourceName, leftOut, describe, footer, children } = props;
  const t = useT();
  const styles = useStyles();
  if (flow.saving !== null) return <ImportProgress task="saving" share={flow.saving} />;

  const header = (
    <View style={styles.header}>
      <RowGroup>
        <Row
          icon="document-text-outline"
          label={sourceName}
          hint={fileName}
          right={
            <IconButton
              icon="folder-open-outline"
              variant="outline"
              label={t('transfer.import.chooseAnother')}
              onPress={flow.pickFile}
            />
          }
        />
      </RowGroup>
      {children}
      {leftOut.length > 0 && (
        <FormSection title={t('transfer.leftOut.title', { total: leftOut.length })}>{null}</FormSection>
      )}
    </View>
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    const { where, reason } = describe(item);
    return (
      <View accessible style={styles.leftOut}>
        <Text variant="label">{where}</Text>
        <Text variant="small" color="muted">
          {reason}
        </Text>
      </View>
    );
  }

  return (
    <Screen back scroll={false} title={t('transfer.import.title')} footer={footer}>
      <FlashList
        data={leftOut}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xxl },
  header: { gap: space.lg, paddingTop: space.md },
  leftOut: { gap: 2, paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
