import { useState, type ReactElement } from 'react';

import type { Technique } from '@core/grading/techniques';
import { Chip } from '@/components/ui/Chip';
import { Box } from '@/components/ui/elements';
import { CircleQuestionMarkIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/i18n';

import { LEVEL_LOOKS, LevelMark } from './LevelMark';

/** Each chip opens its explanation over the page. */
export function TechniqueChips({ techniques }: { techniques: readonly Technique[] }): ReactElement | null {
  const [open, setOpen] = useState<Technique | null>(null);
  if (techniques.length === 0) return null;
  return (
    <Box className="flex-row flex-wrap gap-2">
      {techniques.map((technique) => (
        <Chip
          key={technique.id}
          on
          tint={LEVEL_LOOKS[technique.level].tone}
          icon={CircleQuestionMarkIcon}
          label={technique.name}
          aria-label={t('explain', { name: technique.name })}
          onPress={() => setOpen(technique)}
        />
      ))}
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(null)}>
          <LevelMark level={open.level} size="sm" />
          <Txt size="lg">{open.how}</Txt>
          <Notice text={`${t('usualMistake')}: ${open.mistake}`} />
        </Sheet>
      )}
    </Box>
  );
}
