import { api } from '../../services/api';
import { TAG_TYPES } from '../../services/cacheTags';
import type { AppThunk } from '../types';

/** Refetches every query that is in use and drops the others. */
export function refreshAllQueries(): AppThunk {
  return dispatch => {
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
  };
}

/** A response ends the offline state and synchronises the server clock. */
export function probeServer(): AppThunk {
  return dispatch => {
    void dispatch(
      api.endpoints.getHealth.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
  };
}
