import { LIMITS, REPORT_REASONS, endpoints, parseInput, type ReportReason } from '@odomark/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useT } from '../../i18n';
import { sendReport, type Report } from '../../store/friends';
import { SelectField, SheetSubmit, TextField } from '../form';
import { Sheet, Text, showToast } from '../ui';

interface ReportSheetProps extends Pick<Report, 'subject' | 'subjectId'> {
  visible: boolean;
  onClose(): void;
}

interface ReportValues {
  reason: ReportReason | null;
  note: string;
}

export function ReportSheet({ subject, subjectId, visible, onClose }: ReportSheetProps): ReactElement {
  const t = useT();
  const form = useForm<ReportValues>({ defaultValues: { reason: null, note: '' } });

  async function send(values: ReportValues): Promise<void> {
    await sendReport(parseInput(endpoints.report.body, { ...values, subject, subjectId }));
    onClose();
    form.reset();
    showToast(t('social.reported'), 'success');
  }

  return (
    <Sheet
      visible={visible}
      title={t(`social.report.${subject}`)}
      onClose={onClose}
      footer={<SheetSubmit form={form} label={t('social.sendReport')} onSubmit={send} />}
    >
      <Text color="muted">{t('social.reportMessage')}</Text>
      <SelectField
        control={form.control}
        name="reason"
        label={t('social.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`common.reportReason.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('social.details')}
        optional
        multiline
        maxLength={LIMITS.noteLength}
      />
    </Sheet>
  );
}
