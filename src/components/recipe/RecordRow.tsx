import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/ui/elements';
import { CARD } from '@/components/ui/tones';
import { Txt } from '@/components/ui/Txt';
import { titleIn, useLibrary, useOutOfReachNote } from '@/hooks/useLibrary';

import { openRecipe, RecipeRow } from './RecipeRow';

interface RecordRowProps {
  recipeId: string;
  line?: string;
  people?: number;
  /** Shown beside a recipe that is gone. */
  whenGone?: ReactNode;
}

/** A row of the cook's own records, which outlive their recipes and show whatever the allergy mode. */
export function RecordRow({ recipeId, line, people, whenGone }: RecordRowProps): ReactElement {
  const library = useLibrary();
  const dish = library.byId.get(recipeId);
  const note = useOutOfReachNote(recipeId);
  if (dish) return <RecipeRow dish={dish} line={line} note={note} onOpen={() => openRecipe(dish, people)} />;
  return (
    <Box className={`mb-3 flex-row items-center p-4 ${CARD}`}>
      <Box className="flex-1">
        <Txt strong tone="muted">
          {titleIn(library, recipeId)}
        </Txt>
        {line && (
          <Txt size="sm" tone="muted">
            {line}
          </Txt>
        )}
      </Box>
      {whenGone}
    </Box>
  );
}
