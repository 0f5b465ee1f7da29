import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction';
import { useContainer } from '../../../hooks/useContainer';
import { useMunicipality } from '../../../hooks/useMunicipality';
import type { Post } from '../../../services/api/generated';
import { getPostTitle } from '../../board/post/getPostTitle';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

/** Shares a report's number, text, coordinates and link. The author's name is left out. */
export function useForwardReport(post: Post): () => void {
  const { t } = useTranslation();
  const { share } = useContainer().adapters;
  const publicUrl = useMunicipality()?.publicUrl;

  return useAction(() => {
    const title = getPostTitle(t, post);
    const coordinates =
      post.location &&
      [post.location.lat, post.location.lng]
        .map(degrees => degrees.toFixed(COORDINATE_DECIMALS))
        .join(', ');
    const lines = [
      title,
      post.text,
      coordinates && t('manage.reports.coordinates', { coordinates }),
    ];
    return share.shareText({
      title,
      message: lines.filter(Boolean).join('\n\n'),
      url: publicUrl && `${publicUrl}/share/posts/${post.id}`,
    });
  }).run;
}
