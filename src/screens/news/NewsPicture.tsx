import type { ComponentProps, ReactElement } from 'react';

import { Picture } from '../../components/Picture';
import { useCachedUri } from '../../hooks/useCachedUri';
import { useContainer } from '../../hooks/useContainer';

interface NewsPictureProps extends Omit<ComponentProps<typeof Picture>, 'uri'> {
  url: string;
}

/** Prefers the phone's own copy of `url`. */
export function NewsPicture({ url, ...props }: NewsPictureProps): ReactElement {
  return <Picture uri={useCachedUri(useContainer().news.files, url)} {...props} />;
}
