import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { CookingMode } from '@/components/cooking/CookingMode';
import { Button } from '@/components/ui/Button';
import { CookingPotIcon } from '@/components/ui/icons';
import { Empty } from '@/components/ui/Notice';
import { Head, Screen } from '@/components/ui/Screen';
import { changeSession, showStep, useCooking } from '@/hooks/useCooking';
import { recipePage } from '@/hooks/useGoBack';
import { t } from '@/i18n';

export default function CookScreen(): ReactElement {
  const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
  const session = useCooking(id);
  const focused = useIsFocused();

  useEffect(() => {
    if (focused) changeSession(id, () => ({ openedAt: new Date().toISOString() }));
  }, [id, focused]);

  // A link names a step once. Left in the address, it would pull the cook back there after a reload.
  useEffect(() => {
    if (step === undefined) return;
    showStep(id, Number(step));
    router.setParams({ step: undefined });
  }, [id, step]);

  if (session) return <CookingMode key={session.id} session={session} />;
  return (
    <Screen>
      <Head back title={t('appName')} />
      {focused && (
        <Empty icon={CookingPotIcon} title={t('notCooking')}>
          <Button kind="tinted" label={t('openRecipe')} onPress={() => router.dismissTo(recipePage(id))} />
        </Empty>
      )}
    </Screen>
  );
}
