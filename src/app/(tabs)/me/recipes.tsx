import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RecipeRow } from '@/components/recipe/RecipeRow';
import { Button, IconButton } from '@/components/ui/Button';
import { LinkRow, Rows } from '@/components/ui/Card';
import { Box } from '@/components/ui/elements';
import { NotebookPenIcon, PencilIcon, PlusIcon } from '@/components/ui/icons';
import { List } from '@/components/ui/List';
import { Empty } from '@/components/ui/Notice';
import { Head, Screen } from '@/components/ui/Screen';
import { newOwnId, useDrafts } from '@/hooks/useEditor';
import { useLibrary } from '@/hooks/useLibrary';
import { t } from '@/i18n';

function edit(id: string): void {
  router.push({ pathname: '/editor/[id]', params: { id } });
}

function Drafts(): ReactElement | null {
  const drafts = Object.entries(useDrafts());
  return drafts.length === 0 ? null : (
    <Box className="mb-3">
      <Rows>
        {drafts.map(([id, { title }]) => (
          <LinkRow
            key={id}
            icon={PencilIcon}
            tint="caution"
            label={t('draftNamed', { title: title || t('untitled') })}
            onPress={() => edit(id)}
          />
        ))}
      </Rows>
    </Box>
  );
}

export default function MyRecipes(): ReactElement {
  return (
    <Screen>
      <Head back title={t('myRecipes')}>
        <Button kind="tinted" label={t('import')} onPress={() => router.push('/import')} />
        <IconButton kind="primary" icon={PlusIcon} label={t('newRecipe')} onPress={() => edit(newOwnId())} />
      </Head>
      <List
        items={useLibrary().own}
        row={(item) => <RecipeRow dish={item} />}
        header={<Drafts />}
        empty={<Empty icon={NotebookPenIcon} title={t('noOwnRecipes')} hint={t('noOwnRecipesHint')} />}
      />
    </Screen>
  );
}
