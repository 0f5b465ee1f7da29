import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { TextButton } from '../../../components/TextButton';
import { isFinalStatus } from '../../../domain/reportStatus';
import { useTime } from '../../../hooks/useTime';
import type { Post } from '../../../services/api/generated';
import { CardActions } from '../CardActions';
import { PostSummary } from '../PostSummary';
import { getUpdateTitle } from './getUpdateTitle';
import { useForwardReport } from './useForwardReport';

interface ReportCardProps {
  post: Post;
  onUpdate: () => void;
}

export function ReportCard({ post, onUpdate }: ReportCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge } = useTime();
  const navigation = useNavigation();
  const forwardReport = useForwardReport(post);
  const { report } = post;
  if (!report) {
    return null;
  }

  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('PostDetail', { id: post.id })}
      footer={
        <CardActions>
          <TextButton
            icon="share-outline"
            color="textSecondary"
            label={t('manage.reports.forward')}
            aria-label={t('manage.reports.forwardLabel', { number: report.number })}
            disabled={report.withdrawn}
            onPress={forwardReport}
          />
          <TextButton
            icon="message-reply-text-outline"
            label={t(`manage.reports.${isFinalStatus(report.status) ? 'reply' : 'update'}`)}
            aria-label={getUpdateTitle(t, report)}
            onPress={onUpdate}
          />
        </CardActions>
      }
    >
      <PostSummary
        post={post}
        facts={[
          t('manage.reports.number', { number: report.number }),
          formatAge(post.createdAt),
          t('manage.reports.hearts', { count: post.heartCount }),
        ]}
      />
    </Card>
  );
}
