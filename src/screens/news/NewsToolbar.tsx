import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { useContainer } from '../../hooks/useContainer';
import { useMunicipality } from '../../hooks/useMunicipality';
import type { NewsItem } from '../../services/api/generated';
import { createStyles, sizes, spacing } from '../../theme';

export const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface NewsToolbarProps {
  item: NewsItem;
  isOverPicture: boolean;
}

/** Back, save and share. It lies over the top of the article. */
export function NewsToolbar({ item, isOverPicture }: NewsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { adapters, news, toasts } = useContainer();
  const publicUrl = useMunicipality()?.publicUrl;
  const isSaved = useStore(news.store, ({ savedIds }) => savedIds.includes(item.id));
  const styles = useStyles();
  const variant = isOverPicture ? 'floating' : 'muted';

  function toggleSaved(): void {
    news.toggleSaved(item.id);
    toasts.getState().showSuccess(t(isSaved ? 'news.unsavedToast' : 'news.savedToast'));
  }

  function shareItem(): Promise<void> {
    const url = publicUrl && `${publicUrl}/share/news/${item.id}`;
    return adapters.share.shareText({ title: item.title, message: item.title, url });
  }

  return (
    <View
      style={[
        styles.toolbar,
        !isOverPicture && styles.solid,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        variant={variant}
        style={styles.back}
        onPress={() => navigation.goBack()}
      />
      <IconButton
        showsLabel
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'news.saved' : 'news.save')}
        variant={variant}
        onPress={toggleSaved}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        variant={variant}
        onPress={shareItem}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  solid: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'auto',
  },
  back: { marginRight: 'auto' },
}));
