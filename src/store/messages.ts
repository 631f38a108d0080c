import { create } from 'zustand';

export interface Message {
  text: string;
  tone?: 'done' | 'problem';
  /** Stays until the cook closes it. */
  lasting?: boolean;
  action?: { label: string; run: () => void };
}

/** The one passing message at the foot of the screen. */
export const useMessageStore = create<{ message: Message | null }>(() => ({ message: null }));

export function say(message: Message | null): void {
  useMessageStore.setState({ message });
}
