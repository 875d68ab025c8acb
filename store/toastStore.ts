import { create } from "zustand";
import { messageFor } from "@/core/refusal";
import type { Action } from "@/lib/message";

interface Toast {
  text: string;
  action?: Action;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, action?: Action): void {
  useToastStore.setState({ toast: { text, action } });
}

export function showError(error: unknown): void {
  showToast(messageFor(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
