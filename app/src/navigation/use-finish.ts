import { useToast } from '../ui/toast';
import { useStack } from './use-stack';

/** A function that leaves the screen with a word on what was done. */
export function useFinish(message: string): () => void {
  const stack = useStack();
  const toast = useToast();
  return () => {
    toast(message);
    stack.goBack();
  };
}
