import type { ReactElement } from 'react';

import { Box, Picture } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { CookingPotIcon } from '@/components/ui/icons';
import { useFileUri, useRemotePicture } from '@/hooks/usePictureSource';

interface DishPictureProps {
  url: string | null;
  /** A downloaded picture or the cook's own photo, which comes before `url`. */
  file?: string | null;
  color: string | null;
  className: string;
}

function Fill({
  uri,
  attempt = 0,
  onError,
}: {
  uri: string | null;
  attempt?: number;
  onError?: () => void;
}): ReactElement | null {
  // The key keeps a recycled row from showing the picture of the row that it was.
  return uri ? <Picture key={`${uri}#${attempt}`} uri={uri} onError={onError} /> : null;
}

function Remote({ url }: { url: string | null }): ReactElement {
  const picture = useRemotePicture(url);
  return url ? <Fill {...picture} /> : <Icon of={CookingPotIcon} tone="muted" size={32} />;
}

function Stored({ file, url }: { file: string; url: string | null }): ReactElement {
  const { uri, missing } = useFileUri(file);
  return missing ? <Remote url={url} /> : <Fill uri={uri} />;
}

/** The dish's colour shows until its picture arrives. */
export function DishPicture({ url, file, color, className }: DishPictureProps): ReactElement {
  return (
    <Box
      aria-hidden
      className={`relative items-center justify-center overflow-hidden bg-sunken ${className}`}
      style={color ? { backgroundColor: color } : undefined}
    >
      {file ? <Stored file={file} url={url} /> : <Remote url={url} />}
    </Box>
  );
}
