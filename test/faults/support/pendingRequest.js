import { act } from '@testing-library/react-native';

/** Leaves calls of `billing[methodName]` pending until `resolveRequest(value)`. */
export const suspendRequest = (billing, methodName) => {
  let resolveResponse;
  const response = new Promise(resolve => {
    resolveResponse = resolve;
  });
  jest.spyOn(billing, methodName).mockReturnValue(response);
  return { resolveRequest: value => act(async () => resolveResponse(value)) };
};
