import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './baseQuery';

/** generatedApi.ts adds the endpoints. The rest of the app imports api.ts. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: true,
  // The default waits for every running request, which includes long uploads.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
