import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipRow } from '../../../components/ChipRow';
import { TextField } from '../../../components/Form/TextField';
import { useSubmit } from '../../../components/Form/useSubmit';
import { useZodForm } from '../../../components/Form/useZodForm';
import { statusStyles } from '../../../components/Post/postStyles';
import { getNextStatuses, isFinalStatus, isReplyRequired } from '../../../domain/reportStatus';
import { useContainer } from '../../../hooks/useContainer';
import type { Report } from '../../../services/api/generated';
import { zReportStatus, zReportStatusInput } from '../../../services/api/generated/zod.gen';
import { FormSheet } from '../FormSheet';
import { getUpdateTitle } from './getUpdateTitle';

const zReply = zReportStatusInput.shape.officialReply.unwrap();

interface StatusSheetProps {
  postId: string;
  report: Report;
  onClose: () => void;
}

/** Moves a report to one of its next statuses, adds an official reply, or both. */
export function StatusSheet({ postId, report, onClose }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const { manage, toasts } = useContainer();
  const [isConfirming, setIsConfirming] = useState(false);
  const { number } = report;
  const nextStatuses = getNextStatuses(report.status);

  const form = useZodForm(
    z
      .object({ status: zReportStatus, officialReply: z.string().trim().pipe(zReply) })
      .refine(values => values.officialReply || !isReplyRequired(report.status, values.status), {
        path: ['officialReply'],
        error: (): string =>
          t(
            `manage.reports.${status === report.status ? 'replyRequired' : 'rejectionReplyRequired'}`,
          ),
      }),
    { status: nextStatuses[0] ?? report.status, officialReply: '' },
  );
  const { control } = form;
  const { field: statusField } = useController({ control, name: 'status' });
  const status: Report['status'] = statusField.value;
  const reply = useWatch({ control, name: 'officialReply' });
  const finalStatus = status !== report.status && isFinalStatus(status) ? status : undefined;

  const { submit, isSubmitting, error } = useSubmit(form, async ({ officialReply }) => {
    if (finalStatus && !isConfirming) {
      setIsConfirming(true);
      return;
    }
    await manage.reports
      .updateReport(postId, { status, officialReply: officialReply || undefined })
      .finally(() => setIsConfirming(false));
    toasts.getState().showSuccess(t('manage.reports.saved', { number }));
    onClose();
  });
  const submission = { isBusy: isSubmitting, onPress: submit };

  return (
    <FormSheet
      title={getUpdateTitle(t, report)}
      action={{ label: t('manage.reports.submit'), ...submission }}
      error={error}
      hasUnsavedText={reply.trim() !== ''}
      confirmation={
        isConfirming && finalStatus
          ? {
              title: t(`manage.reports.confirm.${finalStatus}.title`, { number }),
              message: t('manage.reports.confirm.message'),
              action: { label: t(`manage.reports.confirm.${finalStatus}.action`), ...submission },
              onCancel: () => setIsConfirming(false),
            }
          : undefined
      }
      onClose={onClose}
    >
      {nextStatuses.length > 0 && (
        <ChipRow
          wraps
          label={t('manage.reports.newStatus')}
          options={[
            ...nextStatuses.map(value => ({
              value,
              label: t(`board.statuses.${value}`),
              ...statusStyles[value],
            })),
            { value: report.status, label: t('manage.reports.replyOnly'), icon: 'reply-outline' },
          ]}
          value={status}
          onChange={value => {
            statusField.onChange(value);
            form.clearErrors();
          }}
        />
      )}
      <TextField
        control={control}
        name="officialReply"
        label={t('manage.reports.officialReply')}
        placeholder={t('manage.reports.replyPlaceholder')}
        minLineCount={3}
        maxLength={zReply.maxLength}
      />
    </FormSheet>
  );
}
