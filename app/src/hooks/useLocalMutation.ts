import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Transaction } from '../database/localDatabase';
import { useAccount } from '../store/AuthContext';

/** Runs `write` in one SQLite transaction. Queries and sync follow by themselves, and a failure shows a toast. */
export function useLocalMutation<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database } = useAccount();
  return useMutation({
    mutationFn: (input) => database.runTransaction((transaction) => write(transaction, input)),
  });
}
