import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useTime } from '../../../hooks/useTime';
import type { FlaggedPost } from '../../../services/api/generated';
import { createStyles, radii, spacing } from '../../../theme';
import { CardActions } from '../CardActions';
import { PostSummary } from '../PostSummary';
import { useShowPost } from './useShowPost';

interface FlaggedPostCardProps extends FlaggedPost {
  onHide: () => void;
}

export function FlaggedPostCard({ post, flags, onHide }: FlaggedPostCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useTime();
  const navigation = useNavigation();
  const styles = useStyles();
  const showing = useShowPost(post);
  const isHidden = post.visibility === 'hidden';
  const hidingReason = post.hiding?.reason;

  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('PostDetail', { id: post.id })}
      footer={
        <CardActions>
          <TextButton
            icon="eye-check-outline"
            label={t(isHidden ? 'manage.flagged.restore' : 'manage.flagged.keep')}
            disabled={showing.isRunning}
            onPress={showing.run}
          />
          {!hidingReason && (
            <TextButton
              icon="eye-off-outline"
              color="red"
              label={t('manage.flagged.hide')}
              onPress={onHide}
            />
          )}
        </CardActions>
      }
    >
      <PostSummary
        post={post}
        facts={[post.authorName ?? t('post.formerAuthor'), formatAge(post.createdAt)]}
        badge={
          !hidingReason && (
            <Badge
              icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
              tone={isHidden ? 'red' : 'slate'}
              label={t(`manage.flagged.${isHidden ? 'hiddenAutomatically' : 'stillVisible'}`)}
            />
          )
        }
      />
      <View style={styles.reasons}>
        {hidingReason ? (
          <Text variant="secondary">{t('post.hidden.reason', { reason: hidingReason })}</Text>
        ) : null}
        {flags.map(({ reason, note }, index) => (
          <View key={index}>
            <Text variant="captionBold" color="red">
              {t(`post.flag.reasons.${reason}`)}
            </Text>
            {note ? (
              <Text variant="secondary" color="textSecondary">
                {note}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  reasons: {
    gap: spacing.sm,
    marginHorizontal: 14,
    marginBottom: 14,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
