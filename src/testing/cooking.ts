import { screen, within } from 'expo-router/testing-library';

import type { Recipe } from '@core/recipe/schema';
import type { Allergen } from '@core/recipe/vocabulary';
import { t } from '@/i18n';

import { launch, onboard, press } from './app';
import { server } from './phone';

/** Opens the app on a recipe, and goes on to the first step of cooking it. */
export async function cook(recipe: Recipe, people = 4, allergens: Allergen[] = []) {
  onboard({ defaultPeople: people, allergens });
  server.catalogue.publish([recipe]);
  await launch(`/recipe/${recipe.id}`);
  await press(t('startCooking'));
  await press(t('firstStep'));
}

export const stepShown = () =>
  Number(/\d+/.exec(screen.getByRole('heading', { name: /الخطوة \d+ من/ }).props.children));

export async function turnTo(step: number) {
  for (let at = stepShown(); at < step; at++) await press(t('next'));
}

export const timerCard = (step: number) => within(screen.getByLabelText(t('timerOfStep', { step })));
export const timerStrip = () => within(screen.getByLabelText(t('timers')));
export const startTimer = () => press(new RegExp(`^${t('startTimer')}$`), 'button', timerCard(stepShown()));
