import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../../components/BottomBar';
import { IconButton } from '../../../components/IconButton';
import { HeartButton } from '../../../components/Post/HeartButton';
import { useAction } from '../../../hooks/useAction';
import { useContainer } from '../../../hooks/useContainer';
import { useMunicipality } from '../../../hooks/useMunicipality';
import type { Post } from '../../../services/api/generated';
import { spacing } from '../../../theme';
import { getPostTitle } from './getPostTitle';

export function PostActionBar({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { share } = useContainer().adapters;
  const publicUrl = useMunicipality()?.publicUrl;
  const sharePost = useAction(() =>
    share.shareText({
      title: getPostTitle(t, post),
      message: post.text,
      url: publicUrl && `${publicUrl}/share/posts/${post.id}`,
    }),
  );

  return (
    <BottomBar>
      <View style={styles.row}>
        <HeartButton post={post} variant="wide" />
        <IconButton
          variant="outlined"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={sharePost.run}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
