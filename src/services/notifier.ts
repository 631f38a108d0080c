export interface StepTarget {
  recipeId: string;
  stepIndex: number;
}

/** Local notifications, as phones and browsers each provide them. */
export interface Notifier {
  askPermission(): Promise<boolean>;
  /** Those that are scheduled or still showing. */
  pendingIds(): Promise<string[]>;
  /** Replaces any with the same id. */
  schedule(notification: { id: string; at: number; title: string; body: string; target: StepTarget }): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Gives the `target` of a tapped notification, the one that started the app included. */
  onOpened(callback: (target: unknown) => void): () => void;
  /** From Android 14 the cook must allow exact alarms, and the app cannot tell if they have. Null elsewhere. */
  openExactAlarmSettings: (() => Promise<unknown>) | null;
}
