import type { ReactElement } from 'react';

import { Box, Picture } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { CookingPotIcon } from '@/components/ui/icons';
import { useFileUri, useRemotePicture, useSettled } from '@/hooks/usePictureSource';

interface DishPictureProps {
  url: string | null;
  /** Covers the small picture when it arrives. */
  largeUrl?: string | null;
  /** A downloaded picture or the cook's own photo, which comes before both. */
  file?: string | null;
  color: string | null;
  className: string;
  /** In a long list, where it may be gone before a picture could come. */
  fleeting?: boolean;
}

function Remote({ url, fleeting }: Pick<DishPictureProps, 'url' | 'fleeting'>): ReactElement | null {
  const settled = useSettled(url, fleeting ? null : url);
  const { uri, attempt, onError } = useRemotePicture(settled);
  if (!url) return <Icon of={CookingPotIcon} tone="muted" size={32} />;
  // A recycled row must not show the picture of the row that it was. Hiding that costs a key less than removing it.
  return uri ? <Picture key={`${uri}#${attempt}`} uri={uri} hidden={settled !== url} onError={onError} /> : null;
}

function Stored({ file, otherwise }: { file: string; otherwise: ReactElement }): ReactElement | null {
  const { uri, missing } = useFileUri(file);
  if (missing) return otherwise;
  return uri ? <Picture key={uri} uri={uri} /> : null;
}

/** The dish's colour shows until its picture arrives. */
export function DishPicture({ url, largeUrl, file, color, className, fleeting }: DishPictureProps): ReactElement {
  const remote = (
    <>
      <Remote url={url} fleeting={fleeting} />
      {largeUrl && <Remote url={largeUrl} />}
    </>
  );
  return (
    <Box
      aria-hidden
      className={`relative items-center justify-center overflow-hidden bg-sunken ${className}`}
      style={color ? { backgroundColor: color } : undefined}
    >
      {file ? <Stored file={file} otherwise={remote} /> : remote}
    </Box>
  );
}
