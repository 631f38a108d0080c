import type { ReactElement } from 'react';

import { Checkbox } from '@/components/ui/Checkbox';
import { Txt, type TxtProps } from '@/components/ui/Txt';
import { useIsDone } from '@/hooks/useCooking';

interface DoneMarkProps {
  recipeId: string;
  stepIndex: number;
  label: string;
  size?: TxtProps['size'];
  className?: string;
  onToggle: (stepIndex: number) => void;
}

export function DoneMark({ recipeId, stepIndex, label, size, className, onToggle }: DoneMarkProps): ReactElement {
  const done = useIsDone(recipeId, stepIndex);
  return (
    <Checkbox checked={done} className={className} onPress={() => onToggle(stepIndex)}>
      <Txt strong size={size} tone={done ? 'accent' : 'ink'}>
        {label}
      </Txt>
    </Checkbox>
  );
}
