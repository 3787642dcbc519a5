import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { Pill, PillRow } from '@/components/Pill';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { describeError } from '@/i18n/describeError';
import { spacing } from '@/theme/metrics';

import { type Credit, CREDIT_GROUPS } from './credits';

export function LicencesScreen() {
  const { t } = useTranslation();
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  return (
    <ScrollScreen header={<ScreenHeader title={t('licences.title')} />}>
      <AppText color="textSecondary">{t('licences.intro')}</AppText>
      {CREDIT_GROUPS.map(({ id, credits }) => (
        <ListGroup key={id} label={t(`licences.${id}`)}>
          {credits.map((credit) => (
            <CreditRow
              key={credit.name}
              credit={credit}
              onOpenNotice={() => setOpenCredit(credit)}
            />
          ))}
        </ListGroup>
      ))}
      {openCredit && (
        <Sheet title={openCredit.name} onClose={() => setOpenCredit(null)}>
          {openCredit.notice?.map((paragraph) => (
            <AppText key={paragraph} variant="secondary" language="en" selectable>
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </ScrollScreen>
  );
}

function openWebsite(url: string): void {
  Linking.openURL(url).catch((error: unknown) => showToast(describeError(error), 'danger'));
}

function CreditRow({ credit, onOpenNotice }: { credit: Credit; onOpenNotice: () => void }) {
  const { t } = useTranslation();
  const { name, url, licence, attribution, notice } = credit;
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <PillRow>
          <AppText variant="rowTitle">{name}</AppText>
          <Pill label={licence} tone="primary" />
        </PillRow>
        <AppText variant="secondary" color="textSecondary" language="en">
          {attribution}
        </AppText>
      </View>
      {notice && (
        <IconButton
          icon="document-text-outline"
          label={t('licences.readNoticeOf', { name })}
          onPress={onOpenNotice}
        />
      )}
      {url !== undefined && (
        <IconButton
          icon="open-outline"
          label={t('licences.openWebsiteOf', { name })}
          onPress={() => openWebsite(url)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
