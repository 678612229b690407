import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { describeApiError, type ErrorMessages } from '@Services/Api/apiErrors';

import { showErrorMessage } from './flashMessages';

/** A mutation that shows its failure to the user. `errorMessages` covers the route's own codes. */
export function useApiAction<Result, Input = void>(
  runAction: (input: Input) => Promise<Result>,
  errorMessages?: ErrorMessages,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: runAction,
    onError: (error) => showErrorMessage(describeApiError(error, errorMessages)),
  });
}
