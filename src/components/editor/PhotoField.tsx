import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DishPicture } from '@/components/recipe/DishPicture';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { CameraIcon, ImageIcon } from '@/components/ui/icons';
import type { Editor } from '@/hooks/useEditor';
import { t } from '@/i18n';

export function PhotoField({ editor: { form, addPhoto } }: { editor: Editor }): ReactElement {
  const photo = useWatch({ control: form.control, name: 'photo' });
  return (
    <Box className="flex-row items-center gap-3">
      <DishPicture url={null} file={photo} color={null} className="h-24 w-32 rounded-2xl" />
      <Box className="flex-1 gap-2">
        <Button kind="outline" icon={CameraIcon} label={t('camera')} onPress={() => void addPhoto('camera')} />
        <Button kind="outline" icon={ImageIcon} label={t('gallery')} onPress={() => void addPhoto('gallery')} />
        {photo && <Button kind="quiet" label={t('removePhoto')} onPress={() => form.setValue('photo', null)} />}
      </Box>
    </Box>
  );
}
